import sharp from 'sharp';

const WIDTH = 660;
const HEIGHT = 300;
const BASELINE = 190;
const POINTS_PER_LETTER = 14;

/** Renders a cursive-looking PNG whose loops are derived from the letters of `name`. */
export function renderSignature(name: string): Promise<Buffer> {
  const letterCodes = [...name.replaceAll(' ', '').slice(0, 11)].map(letter =>
    letter.charCodeAt(0),
  );
  const letterWidth = (WIDTH - 180) / letterCodes.length;
  const points = letterCodes.flatMap((code, letterIndex) => {
    const isTall = code < 'a'.charCodeAt(0) || code % 5 === 0;
    const height = isTall ? 110 + (code % 4) * 8 : 28 + (code % 7) * 5;
    const loopWidth = code % 2 === 0 ? 16 : 5;
    return Array.from({ length: POINTS_PER_LETTER }, (_, pointIndex) => {
      const progress = pointIndex / POINTS_PER_LETTER;
      const angle = progress * 2 * Math.PI;
      const rise = (height * (1 - Math.cos(angle))) / 2;
      const x = 60 + (letterIndex + progress) * letterWidth + loopWidth * Math.sin(angle);
      return `${(x + rise * 0.3).toFixed(1)},${(BASELINE - rise - x * 0.03).toFixed(1)}`;
    });
  });
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="${WIDTH}" height="${HEIGHT}">
    <rect width="100%" height="100%" fill="white"/>
    <path d="M${points.join(' L')} q40,-5 70,-45" fill="none" stroke="#0E3F66" stroke-width="4"
      stroke-linecap="round" stroke-linejoin="round"/>
  </svg>`;
  return sharp(Buffer.from(svg)).png().toBuffer();
}
