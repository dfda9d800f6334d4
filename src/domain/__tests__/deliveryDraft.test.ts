import {
  createDraftLine,
  createLineInput,
  hasExpiredCertificate,
  suggestDraftLine,
} from '../deliveryDraft';
import { createDueContext } from '../dueState';
import { createLineClosing, getClosingFields } from '../lineClosing';
import { buildLine, buildPpeFile, buildPpeItem } from './builders';

const TODAY = '2026-03-01';
const context = createDueContext({
  today: TODAY,
  timeZone: 'America/Sao_Paulo',
  alertLeadDays: 10,
  ppeItems: [],
});
const dueLine = buildLine({ dueReplaceDate: '2026-03-03' });
const recentLine = buildLine({ dueReplaceDate: '2026-09-01' });

describe('suggestDraftLine', () => {
  it.each([
    ['replaces a due line', dueLine, false, TODAY, true],
    ['replaces a disposable item that is not due', recentLine, true, TODAY, true],
    ['keeps a line that is not due', recentLine, false, TODAY, false],
    ['keeps a line delivered after the chosen date', dueLine, false, '2026-01-31', false],
  ])('%s', (_name, line, disposable, date, expectedToReplace) => {
    const file = buildPpeFile({}, { linesInUse: [line] });

    const draftLine = suggestDraftLine(buildPpeItem({ disposable }), file, date, context);

    expect(draftLine.closing !== null).toBe(expectedToReplace);
  });

  it('defaults to the last size', () => {
    const file = buildPpeFile({}, { lastSizes: { gloves: '9' } });

    expect(suggestDraftLine(buildPpeItem(), file, TODAY, context).size).toBe('9');
  });
});

describe('createLineClosing', () => {
  it.each([
    ['expired', buildLine({ dueReplaceDate: TODAY }), 'active'],
    ['worn', dueLine, 'active'],
    ['termination', dueLine, 'terminated'],
  ] as const)('defaults to the reason %s', (expectedReason, line, status) => {
    expect(createLineClosing(line, status, context).reason).toBe(expectedReason);
  });
});

it('sends no condition for a lost item', () => {
  const closing = createLineClosing(dueLine, 'active', context);

  expect(getClosingFields({ ...closing, reason: 'lost' }).condition).toBeNull();
});

it('sends a blank lot as null', () => {
  const line = createDraftLine(buildPpeItem(), buildPpeFile(), null);

  expect(createLineInput({ ...line, lot: '  ' }).lot).toBeNull();
});

describe('hasExpiredCertificate', () => {
  const item = buildPpeItem({ certificateExpiry: '2026-02-28' });
  const line = createDraftLine(item, buildPpeFile(), null);

  it.each([
    ['2026-02-28', false],
    ['2026-03-01', true],
  ])('on %s is %s', (date, expected) => {
    expect(hasExpiredCertificate(line, item, date)).toBe(expected);
  });

  it('ignores a line with another certificate', () => {
    expect(hasExpiredCertificate({ ...line, certificateNo: '999' }, item, TODAY)).toBe(false);
  });
});
