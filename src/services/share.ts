import { Share } from 'react-native';

export type ShareText = (text: string) => Promise<void>;

/** Opens the system share sheet. */
export async function shareText(text: string): Promise<void> {
  await Share.share({ message: text });
}
