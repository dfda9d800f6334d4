import { testLogins } from '../seed';
import type { Stack } from '../stack/startStack';

export function printStackSummary(stack: Stack, extraRows: Record<string, string>): void {
  const rows = [
    ['Browser preview', stack.previewUrl],
    ['API', stack.apiUrl],
    ['Mail inbox', stack.inboxUrl],
    ...Object.entries(extraRows),
    ...testLogins.map(({ role, email, password }) => [`Login (${role})`, `${email}  ${password}`]),
  ];
  const lines = rows.map(([label = '', value]) => `  ${label.padEnd(22)}${value}`);
  console.log(['', 'Gearproof is running. Press Ctrl-C to stop.', '', ...lines, ''].join('\n'));
}
