import { seedDevelopmentData } from '../seed';
import { readEmailCode } from './readEmailCode';
import type { Stack } from './startStack';

export async function seedStack({ apiUrl, inboxUrl }: Stack): Promise<void> {
  await seedDevelopmentData({
    apiUrl,
    readEmailCode: (email: string) => readEmailCode(inboxUrl, email),
  });
}
