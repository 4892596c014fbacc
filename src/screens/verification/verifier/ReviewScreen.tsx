import {useEffect, useEffectEvent, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {
  needsReason,
  verdictsFor,
  type ReviewVerdict,
} from '../../../../domain/verification/review';
import {Banner} from '../../../components/Banner';
import {Button} from '../../../components/Button';
import {Column, Row} from '../../../components/Layout';
import {Loaded} from '../../../components/Loaded';
import {Screen} from '../../../components/Screen';
import {REVIEW_DRAFTS} from '../../../services/support/staffDrafts';
import {useReviewQuery} from '../../../store/verification';
import {useOnline} from '../../../hooks/useOnline';
import {useStaffDraft} from '../../../hooks/useStaffDraft';
import type {ScreenProps} from '../../../types/routes';
import {useTheme} from '../../../context/ThemeContext';
import {useLeaveGuard} from '../../../components/useLeaveGuard';
import {ApplicantCard} from '../ApplicantCard';
import {CredentialsReview} from './CredentialsReview';
import {DecisionSheet} from './DecisionSheet';
import {OpenReports} from './OpenReports';
import {PastDecisions} from './PastDecisions';

export function ReviewScreen({route}: ScreenProps<'Review'>) {
  const {t} = useTranslation();
  const {roomForText} = useTheme();
  // A silent refetch could swap the revision between reading it and deciding on it.
  const review = useReviewQuery(route.params, {refetchOnReconnect: false});
  const [verdict, setVerdict] = useState<ReviewVerdict>();
  const {isLoaded, draft, change, discard} = useStaffDraft(
    REVIEW_DRAFTS,
    route.params.therapistId,
    {reason: ''},
  );
  const {reason} = draft;
  const [wasOvertaken, setWasOvertaken] = useState(false);
  const profile = review.data?.profile;
  const verdicts = profile ? verdictsFor(profile).reverse() : [];
  const guard = useLeaveGuard(
    verdicts.length > 0 && reason.trim() !== '',
    reason,
    {dropDraft: discard},
  );
  function finish() {
    guard.leave();
    discard();
  }

  const online = useOnline();
  const loadIfMissing = useEffectEvent(() => {
    if (online && review.isError && !profile) {
      review.refetch();
    }
  });
  useEffect(() => loadIfMissing(), [online]);

  return (
    <Screen
      title={t('review.title')}
      footer={
        (verdicts.length > 0 || wasOvertaken) && (
          <>
            {wasOvertaken && (
              <Banner tone="warning" text={t('refusals.revisionChanged')} />
            )}
            <Row wrap>
              {verdicts.map(option => (
                <Button
                  key={option}
                  variant={needsReason(option) ? 'danger' : 'primary'}
                  label={t(`review.${option}.action`)}
                  disabled={review.isFetching}
                  onPress={() => setVerdict(option)}
                  style={[styles.verdict, {flexBasis: roomForText(120)}]}
                />
              ))}
            </Row>
          </>
        )
      }>
      <Loaded query={review}>
        {shown => (
          <>
            {shown.reports.length > 0 && (
              <OpenReports review={shown} onDismissed={finish} />
            )}
            <Row wrap gap={16} style={styles.columns}>
              <Column style={styles.column}>
                <ApplicantCard profile={shown.profile} />
              </Column>
              <Column gap={16} style={styles.column}>
                <CredentialsReview {...shown} />
              </Column>
            </Row>
            <PastDecisions {...shown} />
          </>
        )}
      </Loaded>
      {verdict && review.data && isLoaded && (
        <DecisionSheet
          review={review.data}
          verdict={verdict}
          reason={reason}
          onReasonChange={typed => change({reason: typed})}
          onDecided={finish}
          onOvertaken={() => {
            setVerdict(undefined);
            setWasOvertaken(true);
            review.refetch();
          }}
          onClose={() => setVerdict(undefined)}
        />
      )}
      {guard.sheet}
    </Screen>
  );
}

const styles = StyleSheet.create({
  columns: {alignItems: 'flex-start'},
  column: {flexGrow: 1, flexShrink: 1, flexBasis: 300},
  verdict: {flexGrow: 1},
});
