import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import type {JobState} from '../../../../domain/support/health/jobs';
import type {Health, JobStatus} from '../../../../domain/support/health/status';
import {JOB_TROUBLES} from '../../../../domain/support/health/troubles';
import {Button} from '../../../components/Button';
import {Column, Row} from '../../../components/Layout';
import {RowGroup} from '../../../components/RowGroup';
import {Section} from '../../../components/Section';
import {Tag} from '../../../components/Tag';
import {Text} from '../../../components/Text';
import {useTheme} from '../../../context/ThemeContext';
import {HEALTH_TONES} from './tones';
import {useHealthWords} from './useHealthWords';

const FIRST_SHOWN = 5;
const WORST_FIRST: JobState[] = [
  ...JOB_TROUBLES,
  'retrying',
  'working',
  'awaited',
];

function JobRow({job, health}: {job: JobStatus; health: Health}) {
  const {t} = useTranslation();
  const {roomForText} = useTheme();
  const words = useHealthWords();
  const {name, state, succeededAt, failure} = job;
  const backlog = health.backlogs[name];
  const progress = [
    succeededAt === null
      ? t('health.jobs.noSuccess')
      : t('health.jobs.succeeded', {ago: words.ago(health.at - succeededAt)}),
    backlog !== undefined &&
      t('health.jobs.backlog', {waiting: words.count(backlog)}),
  ];
  const facts = [
    name,
    t('health.jobs.every', {span: words.span(job.interval)}),
    failure && t('health.jobs.failure', {code: failure}),
  ];

  return (
    <Column accessible testID={`job-${name}`} gap={2} style={styles.job}>
      <Row wrap>
        <Text
          variant="label"
          style={[styles.title, {flexBasis: roomForText(150)}]}>
          {words.job(name)}
        </Text>
        <Tag
          label={t(`health.jobs.states.${state}`)}
          tone={HEALTH_TONES[state]}
        />
      </Row>
      <Text variant="small" color="muted">
        {progress.filter(Boolean).join(' · ')}
      </Text>
      <Text variant="caption" color="muted">
        {facts.filter(Boolean).join(' · ')}
      </Text>
    </Column>
  );
}

export function Jobs({health}: {health: Health}) {
  const {t} = useTranslation();
  const [showsAll, setShowsAll] = useState(false);
  const rankOf = ({state}: JobStatus) => WORST_FIRST.indexOf(state);
  const jobs = [...health.jobs].sort(
    (a, b) => rankOf(a) - rankOf(b) || a.interval - b.interval,
  );
  const total = jobs.length;
  const working = jobs.filter(({state}) => state === 'working').length;

  return (
    <Section
      title={t('health.jobs.title')}
      aside={t('health.jobs.working', {working, total})}>
      <RowGroup>
        {jobs.slice(0, showsAll ? total : FIRST_SHOWN).map(job => (
          <JobRow key={job.name} job={job} health={health} />
        ))}
        <Button
          variant="text"
          label={t(showsAll ? 'health.jobs.fewer' : 'health.jobs.all', {total})}
          onPress={() => setShowsAll(!showsAll)}
        />
      </RowGroup>
    </Section>
  );
}

const styles = StyleSheet.create({
  job: {paddingVertical: 12},
  title: {flexGrow: 1, flexShrink: 1},
});
