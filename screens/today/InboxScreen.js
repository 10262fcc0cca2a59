import { likelySite } from '@hereabouts/domain/planRules';
import { Placeholder } from '../../component/common/Placeholder';
import { Screen } from '../../component/common/Screen';
import { ListBody } from '../../component/common/ScreenBody';
import { SectionTitle } from '../../component/common/TitledSection';
import { NoticeCard } from '../../component/notices/NoticeCard';
import { useAccount } from '../../hooks/useAccount';
import { useInbox, useMarkAllRead, useOpenNotice } from '../../hooks/useNotices';
import { useNow } from '../../hooks/useNow';

export default function InboxScreen() {
  const account = useAccount();
  const query = useInbox();
  const markAll = useMarkAllRead();
  const open = useOpenNotice();
  const now = useNow();
  const { timezone } = likelySite(account.sites, account);
  const unread = query.data?.unread ?? 0;

  return (
    <Screen back title="Inbox">
      <ListBody
        query={query}
        header={
          unread > 0 && (
            <SectionTitle
              title={`${unread} unread`}
              link={{ label: 'Mark all as read', busy: markAll.isPending, onPress: markAll.mutate }}
            />
          )
        }
        empty={
          <Placeholder
            icon="notifications-outline"
            title="Nothing yet"
            message="When someone changes a booking of yours or answers a request, it shows here."
          />
        }
        renderItem={(notice) => (
          <NoticeCard notice={notice} now={now} timezone={timezone} onPress={() => open(notice)} />
        )}
      />
    </Screen>
  );
}
