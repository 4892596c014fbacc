import type {NoticeContent} from '../../domain/notices/notice';
import {i18n} from '../i18n';

export const describeNotice = ({kind, params}: NoticeContent) => ({
  title: i18n.t(`notices.${kind}.title`),
  body: i18n.t(`notices.${kind}.body`, params),
});
