import type {Services} from '../../../src/services/core/services';

/** A download stands in for the share sheet. */
export const shareFile: Services['shareFile'] = async ({
  name,
  mimeType,
  text,
}) => {
  const href = URL.createObjectURL(new Blob([text], {type: mimeType}));
  Object.assign(document.createElement('a'), {href, download: name}).click();
  URL.revokeObjectURL(href);
  return true;
};
