/** Markup that `html` made, and so is safe to nest. */
export interface Html {
  markup: string;
}

type Part = string | Html | Part[];

function render(part: Part): string {
  if (typeof part === 'string') {
    return part.replace(/[&<>"']/g, sign => `&#${sign.charCodeAt(0)};`);
  }
  return Array.isArray(part) ? part.map(render).join('') : part.markup;
}

/** A template in which every string stays text. */
export const html = (raw: TemplateStringsArray, ...parts: Part[]): Html => ({
  markup: String.raw({raw}, ...parts.map(render)),
});
