import type {Services} from '../../../src/services/core/services';
import {pourOf, type Pour} from '../../../src/services/device/files';

/** A browser has no disk to write to, so the slices gather in a blob. */
export async function blobOf(pour: Pour, type: string): Promise<Blob> {
  const parts: BlobPart[] = [];
  await pour(async slice => parts.push(new Blob([slice.slice()])));
  return new Blob(parts, {type});
}

/** A download stands in for the share sheet. */
export const shareFile: Services['shareFile'] = async file => {
  const href = URL.createObjectURL(await blobOf(pourOf(file), file.mimeType));
  const link = {href, download: file.name};
  Object.assign(document.createElement('a'), link).click();
  URL.revokeObjectURL(href);
  return true;
};
