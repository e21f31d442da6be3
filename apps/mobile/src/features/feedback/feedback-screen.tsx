import {
  businessProblemSchema,
  feedbackTopicSchema,
  type BusinessProblem,
  type FeedbackTopic,
} from '@halal/contracts/feedback';
import { useLocalSearchParams } from 'expo-router';
import Bug from 'lucide-react-native/icons/bug';
import DoorClosed from 'lucide-react-native/icons/door-closed';
import Lightbulb from 'lucide-react-native/icons/lightbulb';
import MailCheck from 'lucide-react-native/icons/mail-check';
import PencilLine from 'lucide-react-native/icons/pencil-line';
import ShieldAlert from 'lucide-react-native/icons/shield-alert';
import Store from 'lucide-react-native/icons/store';
import { useState, type ReactNode } from 'react';
import { Button } from '../../ui/button.tsx';
import { EmptyState } from '../../ui/empty-state.tsx';
import { ListRow } from '../../ui/rows.tsx';
import { goBack, Screen } from '../../ui/screen.tsx';
import { ListSkeleton } from '../../ui/skeleton.tsx';
import { BusinessCover } from '../businesses/business-cover.tsx';
import { formatBusinessKind } from '../businesses/categories.ts';
import { useBusinessDetail } from '../businesses/queries.ts';
import { MessageForm, type SubjectOption } from './message-form.tsx';

const COVER_SIZE = 56;

const TOPIC_OPTIONS: SubjectOption<FeedbackTopic>[] = [
  {
    value: 'bug',
    icon: Bug,
    title: 'Bug',
    subtitle: "Something doesn't work.",
    prompt: 'What did you do, and what happened?',
  },
  {
    value: 'idea',
    icon: Lightbulb,
    title: 'Idea',
    subtitle: 'Something we could do better.',
    prompt: 'What would you like to see?',
  },
  {
    value: 'businessInfo',
    icon: Store,
    title: 'Business info',
    subtitle: 'A listing needs correcting.',
    prompt: 'Which business, and what should change?',
  },
];

const PROBLEM_OPTIONS: SubjectOption<BusinessProblem>[] = [
  { value: 'closed', icon: DoorClosed, title: 'It has closed', prompt: 'When did you notice?' },
  { value: 'notHalal', icon: ShieldAlert, title: 'It is no longer halal', prompt: 'What did you see or hear?' },
  { value: 'wrongDetails', icon: PencilLine, title: 'Some details are wrong', prompt: 'What should it say?' },
];

/** The report can be sent without it, so a failed request shows nothing. */
function ReportedBusiness({ businessId }: { businessId: string }): ReactNode {
  const { data: business, isLoading } = useBusinessDetail(businessId);
  if (!business) return isLoading && <ListSkeleton rowCount={1} imageSize={COVER_SIZE} />;
  return (
    <ListRow
      title={business.name}
      subtitle={business.address ?? formatBusinessKind(business)}
      leading={<BusinessCover business={business} height={COVER_SIZE} />}
    />
  );
}

/** With the route's `businessId` parameter, it reports a problem with that listing. */
export function FeedbackScreen(): ReactNode {
  const { businessId } = useLocalSearchParams<{ businessId?: string }>();
  const [isSent, setIsSent] = useState(false);

  if (isSent) {
    const message = businessId
      ? "Your report is with our team. We'll check the listing and put it right."
      : 'Your message is with our team.';
    return (
      <Screen footer={<Button label="Done" onPress={goBack} />}>
        <EmptyState icon={MailCheck} title="Thank you" message={message} />
      </Screen>
    );
  }
  if (businessId) {
    return (
      <MessageForm
        title="Report a problem"
        submitLabel="Send report"
        header={<ReportedBusiness businessId={businessId} />}
        subjectLabel="What's wrong?"
        subjectOptions={PROBLEM_OPTIONS}
        subjectSchema={businessProblemSchema}
        buildBody={(problem, message) => ({ topic: 'businessInfo', message, report: { businessId, problem } })}
        onSent={() => setIsSent(true)}
      />
    );
  }
  return (
    <MessageForm
      title="Feedback"
      submitLabel="Send feedback"
      subjectLabel="Topic"
      subjectOptions={TOPIC_OPTIONS}
      subjectSchema={feedbackTopicSchema}
      buildBody={(topic, message) => ({ topic, message })}
      onSent={() => setIsSent(true)}
    />
  );
}
