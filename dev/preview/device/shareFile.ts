import type {Services} from '../../../src/services/core/services';

/** A download stands in for the share sheet. */
export const shareFile: Services['shareFile'] = async file => {
  const parts =
    'text' in file ? [file.text] : file.parts.map(part => part.slice());
  const href = URL.createObjectURL(new Blob(parts, {type: file.mimeType}));
  const link = {href, download: file.name};
  Object.assign(document.createElement('a'), link).click();
  URL.revokeObjectURL(href);
  return true;
};
