import {changesBetween} from '../../../domain/verification/draft';
import {blankForm} from '../../../domain/verification/form';

const form = {
  ...blankForm({displayName: 'Sara', country: 'CO', language: 'es'}),
  training: [{title: 'Maestría', school: 'Instituto', year: '2017'}],
};

test('a draft’s changes are its edited fields, and a price goes with its currency', () => {
  const edited = {
    ...form,
    bio: 'Hola',
    price: '90 mil',
    training: [{school: 'Instituto', title: 'Maestría', year: '2017'}],
  };

  expect(changesBetween(form, edited)).toEqual({
    bio: 'Hola',
    price: '90 mil',
    currency: 'COP',
  });
  expect(changesBetween(form, edited, {bio: 'Mía'})).not.toHaveProperty('bio');
});
