import { orderBy } from 'es-toolkit';
import Bell from 'lucide-react-native/icons/bell';
import BellRing from 'lucide-react-native/icons/bell-ring';
import CheckCheck from 'lucide-react-native/icons/check-check';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { markNoticeRead } from '@jobwren/domain/messages/notices';
import type { Row } from '@jobwren/domain/records/collections';
import {
  Glyph,
  Inline,
  LongList,
  Page,
  Pill,
  RoundButton,
  Stack,
  Tappable,
  Txt,
} from '../../components/common';
import { cardStyle } from '../../components/common/Surface';
import { useFormats, useMe } from '../../hooks/business';
import { useLocal, usePerform } from '../../hooks/local';
import { useOpenRecord } from '../../hooks/openRecord';
import { space } from '../../theme';

function NoticeRow({ notice }: { notice: Row<'notices'> }) {
  const { t } = useTranslation();
  const { dayAndTime } = useFormats();
  const perform = usePerform();
  const openRecord = useOpenRecord();
  const isUnread = !notice.readAt;

  async function openNotice() {
    openRecord(notice.parentKind, notice.parentId);
    if (isUnread) {
      await perform(markNoticeRead, { id: notice.id });
    }
  }

  return (
    <Tappable onPress={openNotice} style={[cardStyle, styles.notice]}>
      {isUnread ? <Glyph icon={BellRing} /> : <Glyph icon={Bell} tone="neutral" />}
      <Stack gap="xs" grow>
        <Txt variant="strong">{notice.title}</Txt>
        {!!notice.body && <Txt>{notice.body}</Txt>}
        <Inline>
          <Txt variant="meta" grow>
            {dayAndTime(notice.createdAt)}
          </Txt>
          {isUnread && <Pill label={t('inbox.unread')} tone="danger" />}
        </Inline>
      </Stack>
    </Tappable>
  );
}

export function InboxScreen() {
  const { t } = useTranslation();
  const perform = usePerform();
  const userId = useMe().id;
  const notices = useLocal(['inbox', userId], records =>
    orderBy(records.list('notices', { userId }), ['createdAt', 'id'], ['desc', 'desc']),
  );
  const newestUnread = notices.find(notice => !notice.readAt);
  return (
    <Page
      title={t('inbox.title')}
      layout="fill"
      actions={
        newestUnread && (
          <RoundButton
            onBand
            icon={CheckCheck}
            label={t('inbox.markAllRead')}
            onPress={() => perform(markNoticeRead, { id: newestUnread.id, includeEarlier: true })}
          />
        )
      }
    >
      <LongList
        items={notices}
        keyOf={notice => notice.id}
        empty={{ icon: Bell, title: t('inbox.empty'), hint: t('inbox.emptyHint') }}
        renderRow={notice => <NoticeRow notice={notice} />}
      />
    </Page>
  );
}

const styles = StyleSheet.create({
  notice: { flexDirection: 'row', gap: space.md, paddingVertical: space.md },
});
