import {File, Paths} from 'expo-file-system';
import {shareAsync} from 'expo-sharing';
import {Share} from 'react-native';
import type {Sharing} from '../types/dependencies';

const BYTE_ORDER_MARK = '\uFEFF';

export const sharing: Sharing = {
  async shareText(text) {
    await Share.share({message: text});
  },
  async shareCsvFile(fileName, text) {
    const content = text.startsWith(BYTE_ORDER_MARK)
      ? text
      : BYTE_ORDER_MARK + text;
    const file = new File(Paths.cache, fileName);
    // Foundation's string conversion can drop a leading byte order mark; bytes keep it.
    file.write(new TextEncoder().encode(content));
    await shareAsync(file.uri, {
      mimeType: 'text/csv',
      UTI: 'public.comma-separated-values-text',
    });
  },
};
