import type {Form} from '../../../domain/core/forms/form';
import {Column} from '../Layout';
import {Text} from '../Text';

/** A short numbered line that opens a paragraph. */
const HEADING = /^\d+\. .{1,60}\n(?!\d+\. )/;

/** A form's own text, word for word, in paragraphs. */
export function FormText({form: {text = ''}}: {form: Form}) {
  return text.split(/\n{2,}/).map((paragraph, at) => {
    const [heading = ''] = paragraph.match(HEADING) ?? [];
    return (
      <Column key={at} gap={4}>
        {heading ? <Text variant="strong">{heading.trim()}</Text> : null}
        <Text selectable>{paragraph.slice(heading.length)}</Text>
      </Column>
    );
  });
}
