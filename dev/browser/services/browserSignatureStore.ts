import { del, get, set } from 'idb-keyval';
import { v4 as createUuid } from 'uuid';

import { UnreadableFileError, type FileUploader } from '../../../src/services/FileUploader';
import { scaleSignatureSize, type SignatureStore } from '../../../src/services/SignatureStore';
import { signatureDatabase } from './databases';

async function rasterizeSvg(svg: SVGSVGElement): Promise<Blob> {
  const bounds = svg.getBoundingClientRect();
  const image = new Image();
  image.src = `data:image/svg+xml,${encodeURIComponent(serializeSvg(svg, bounds))}`;
  await image.decode();

  const { width, height } = scaleSignatureSize(bounds);
  const canvas = new OffscreenCanvas(width, height);
  const context = canvas.getContext('2d');
  if (context === null) {
    throw new Error('OffscreenCanvas has no 2d context');
  }
  context.fillStyle = 'white';
  context.fillRect(0, 0, width, height);
  context.drawImage(image, 0, 0, width, height);
  return canvas.convertToBlob({ type: 'image/png' });
}

/** A standalone SVG document needs an absolute size; in the page it may come from CSS. */
function serializeSvg(svg: SVGSVGElement, bounds: DOMRect): string {
  const copy = document.importNode(svg, true);
  copy.setAttribute('width', String(bounds.width));
  copy.setAttribute('height', String(bounds.height));
  return new XMLSerializer().serializeToString(copy);
}

async function loadSignature(fileName: string): Promise<Blob> {
  const blob = await get<Blob>(fileName, signatureDatabase);
  if (blob === undefined) {
    throw new UnreadableFileError(fileName);
  }
  return blob;
}

/** Stores the SVG inside the DOM element `view` as a PNG, and resolves to its file name. */
export async function captureSvgSignature(view: unknown): Promise<string> {
  const svg = view instanceof HTMLElement ? view.querySelector('svg') : null;
  if (svg === null) {
    throw new Error('captureSignature: view must contain an <Svg>');
  }
  const fileName = `${createUuid()}.png`;
  await set(fileName, await rasterizeSvg(svg), signatureDatabase);
  return fileName;
}

export const browserSignatureStore: SignatureStore = {
  // With react-native-web, a View's ref is its DOM element.
  captureSignature: captureSvgSignature,
  getSignatureUri: async fileName => URL.createObjectURL(await loadSignature(fileName)),
  deleteSignature: fileName => del(fileName, signatureDatabase),
};

export const browserFileUploader: FileUploader = {
  async createMultipartBody({ jsonPartName, json, filePartName, fileName }) {
    const body = new FormData();
    body.append(jsonPartName, new Blob([JSON.stringify(json)], { type: 'application/json' }), '');
    body.append(filePartName, await loadSignature(fileName), fileName);
    return body;
  },
};
