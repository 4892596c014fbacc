/**
 * Runs in the page. The Firestore emulator can send a snapshot whose time is past a commit that it has yet to
 * deliver. The SDK then holds a new document to be missing as of that time, and drops it as outdated however
 * often it comes. So a document that was made during the page's life is dated after the snapshots before it.
 */
export function redateLateDocuments(scope = globalThis) {
  const snapshots = {first: Infinity, last: 0};
  const delivered = new Map();

  // The fraction of a second has 0, 3, 6 or 9 digits.
  const sortable = time => time.replace(/\D/g, '').padEnd(23, '0');

  function redate(document) {
    const {name, createTime, updateTime} = document;
    const version = sortable(updateTime);
    const before = delivered.get(name) ?? {version: '', at: 0};
    if (Date.parse(createTime) < snapshots.first || version <= before.version) {
      return;
    }
    const known = Math.max(snapshots.last, before.at);
    if (Date.parse(updateTime) <= known) {
      document.updateTime = new Date(known + 1).toISOString();
    }
    delivered.set(name, {
      document,
      version,
      at: Date.parse(document.updateTime),
    });
  }

  /** A new listener's first answer, that there is no such document, can come after the document itself. */
  function unlessOutdated(message) {
    const {document: name, readTime, removedTargetIds} = message.documentDelete;
    const {document} = delivered.get(name) ?? {};
    return document &&
      readTime &&
      sortable(readTime) < sortable(document.createTime)
      ? {documentChange: {document, targetIds: removedTargetIds}}
      : message;
  }

  function follow(key, value) {
    if (key === 'documentChange') {
      redate(value.document);
    } else if (key === 'targetChange' && value.readTime) {
      snapshots.first = Math.min(snapshots.first, Date.parse(value.readTime));
      snapshots.last = Math.max(snapshots.last, Date.parse(value.readTime));
    }
    return value?.documentDelete ? unlessOutdated(value) : value;
  }

  /** A frame is its length, a line break, and that much JSON. */
  function frameByFrame() {
    let rest = '';
    return new TransformStream({
      transform(text, output) {
        rest += text;
        for (;;) {
          const [head, length] = /^(\d+)\n/.exec(rest) ?? [];
          const end = head?.length + Number(length);
          if (!head || rest.length < end) {
            return;
          }
          const json = rest.slice(head.length, end);
          const frame = JSON.stringify(JSON.parse(json, follow));
          output.enqueue(`${frame.length}\n${frame}`);
          rest = rest.slice(end);
        }
      },
    });
  }

  const {fetch} = scope;
  scope.fetch = async (...request) => {
    const response = await fetch(...request);
    return response.ok && /Listen\/channel.*RID=rpc/.test(response.url)
      ? new Response(
          response.body
            .pipeThrough(new TextDecoderStream())
            .pipeThrough(frameByFrame())
            .pipeThrough(new TextEncoderStream()),
          response,
        )
      : response;
  };
}
