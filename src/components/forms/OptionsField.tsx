import {
  chosenIn,
  typeOf,
  type Answer,
  type Question,
} from '../../../domain/core/forms/form';
import {weightsOf} from '../../../domain/record/scales/score';
import {Chip} from '../Chip';
import {Choice} from '../Choice';
import {Field, type FieldProps} from '../Field';
import {Column, Row} from '../Layout';
import {Segments} from '../Segments';

/** In characters: all the labels that share one row, and the longest that makes a chip. */
const ROW_LENGTH = 36;
const CHIP_LENGTH = 24;
/** A scale's options are steps, whose order wrapping chips would hide unless they are mere numbers. */
const STEP_LENGTH = 3;

export interface AnswerFieldProps extends FieldProps {
  question: Question;
  value: Answer | undefined;
  onChange(value: Answer): void;
}

/** Segments, chips or a list, by the length of the labels. A second tap takes back an answer that is not required. */
export function OptionsField({
  question,
  value,
  onChange,
  ...field
}: AnswerFieldProps) {
  const {text, options = [], required} = question;
  const several = typeOf(question) === 'choices';
  const chosen = chosenIn(question, value).map(({id}) => id);
  const labels = options.map(({label}) => label);

  function toggle(id: string) {
    const isChosen = chosen.includes(id);
    if (several) {
      onChange(isChosen ? chosen.filter(one => one !== id) : [...chosen, id]);
    } else {
      onChange(isChosen && !required ? '' : id);
    }
  }

  if (!several && labels.length <= 3 && labels.join('').length <= ROW_LENGTH) {
    return (
      <Field {...field}>
        <Segments
          label={text}
          options={options.map(({id, label}) => ({value: id, label}))}
          value={chosen[0]}
          onChange={toggle}
        />
      </Field>
    );
  }

  const longest = weightsOf(question).length > 0 ? STEP_LENGTH : CHIP_LENGTH;
  const areShort = labels.every(label => label.length <= longest);
  const Option = areShort ? Chip : Choice;
  const group = {
    role: several ? ('group' as const) : ('radiogroup' as const),
    'aria-label': text,
    children: options.map(({id, label}) => (
      <Option
        key={id}
        role={several ? 'checkbox' : 'radio'}
        label={label}
        selected={chosen.includes(id)}
        onPress={() => toggle(id)}
      />
    )),
  };
  return (
    <Field {...field}>
      {areShort ? <Row wrap {...group} /> : <Column {...group} />}
    </Field>
  );
}
