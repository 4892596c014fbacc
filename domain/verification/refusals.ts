export type VerificationRefusal =
  | 'documentType'
  | 'documentTooLarge'
  | 'documentUnreadable'
  | 'tooManyDocuments'
  | 'documentsMissing'
  | 'uploadBroken'
  | 'noDocumentViewer'
  | 'photoUnusable'
  | 'photosDenied'
  | 'alreadyReported'
  | 'revisionChanged';
