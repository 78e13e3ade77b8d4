import { orderBy } from 'es-toolkit';
import Bell from 'lucide-react-native/icons/bell';
import BellRing from 'lucide-react-native/icons/bell-ring';
import CheckCheck from 'lucide-react-native/icons/check-check';
import { useTranslation } from 'react-i18next';
import { markNoticeRead } from '@jobwren/domain/messages/notices';
import type { Row } from '@jobwren/domain/records/collections';
import { Glyph, ItemRow, LongList, Page, RoundButton } from '../../components/common';
import { useFormats, useMe } from '../../hooks/business';
import { useLocal, usePerform } from '../../hooks/local';
import { useOpenRecord } from '../../hooks/openRecord';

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
    <ItemRow
      card
      leading={isUnread ? <Glyph icon={BellRing} /> : <Glyph icon={Bell} tone="neutral" />}
      title={notice.title}
      meta={[notice.body, dayAndTime(notice.createdAt)]}
      pill={isUnread && { label: t('inbox.unread'), tone: 'danger' }}
      onPress={openNotice}
    />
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
