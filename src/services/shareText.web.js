// Not every browser has a share sheet, so words are downloaded as a file.
import { shareFile } from './shareFile';

export const shareText = (text) =>
  shareFile({ name: 'sledline.txt', text, mimeType: 'text/plain' });
