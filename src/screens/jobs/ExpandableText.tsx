import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Tappable, Txt } from '../../components/common';
import { useAccent } from '../../hooks/contexts';

const COLLAPSED_LINE_COUNT = 2;
const MAX_UNCOLLAPSED_LENGTH = 140;

export function ExpandableText({ text }: { text: string }) {
  const { t } = useTranslation();
  const { strong } = useAccent();
  const [isExpanded, setIsExpanded] = useState(false);
  if (text.length <= MAX_UNCOLLAPSED_LENGTH && text.split('\n').length <= COLLAPSED_LINE_COUNT) {
    return <Txt>{text}</Txt>;
  }
  return (
    <Tappable aria-expanded={isExpanded} onPress={() => setIsExpanded(!isExpanded)}>
      <Txt numberOfLines={isExpanded ? undefined : COLLAPSED_LINE_COUNT}>{text}</Txt>
      <Txt variant="label" color={strong}>
        {t(isExpanded ? 'jobs.readLess' : 'jobs.readMore')}
      </Txt>
    </Tappable>
  );
}
