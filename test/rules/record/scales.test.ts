import {OPEN_THERAPIST, describeAccess} from '../../support/rules';

describeAccess({
  path: 'scales/gad-7_es',
  data: {language: 'es', form: {id: 'gad-7', title: 'Tensión', questions: []}},
  change: {language: 'en'},
  allow: {list: [...OPEN_THERAPIST, 'strangerTherapist']},
});
