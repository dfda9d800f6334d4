export function PpeFileScreen() {
  return null;
}
