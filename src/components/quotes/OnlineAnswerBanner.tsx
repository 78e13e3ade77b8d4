import { describeOnlineAnswer, getCurrentOnlineAnswer } from '@jobwren/domain/acceptance/answer';
import type { Row } from '@jobwren/domain/records/collections';
import { useBusiness } from '../../hooks/business';
import { Banner } from '../common';

/** Who answered the quote online and when. Renders nothing for any other quote. */
export function OnlineAnswerBanner({ quote }: { quote: Row<'quotes'> }) {
  const business = useBusiness();
  const answer = getCurrentOnlineAnswer(quote);
  return (
    answer && (
      <Banner
        tone={answer.status === 'accepted' ? 'good' : 'warning'}
        text={describeOnlineAnswer(answer, business)}
      />
    )
  );
}
