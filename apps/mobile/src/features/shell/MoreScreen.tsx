import { hasPermission } from '@airfield/domain/members/permissions';
import { ROLE_LABELS } from '@airfield/domain/members/schemas';
import { joinDetails } from '@airfield/domain/text/format';
import { router } from 'expo-router';
import Search from 'lucide-react-native/icons/search';
import type { ReactElement } from 'react';
import { useAccount } from '../../sync/accountContext.ts';
import { useAirport } from '../../sync/airportContext.ts';
import { Avatar } from '../../ui/Avatar.tsx';
import { Badge, type BadgeProps } from '../../ui/Badge.tsx';
import { Card } from '../../ui/Card.tsx';
import { IconButton } from '../../ui/IconButton.tsx';
import { IconTile } from '../../ui/IconTile.tsx';
import { ListRow } from '../../ui/ListRow.tsx';
import { Screen } from '../../ui/Screen.tsx';
import { ScrollContent } from '../../ui/ScrollContent.tsx';
import { Section } from '../../ui/Section.tsx';
import { SignOutButton } from '../accounts/SignOutButton.tsx';
import { MORE_SECTIONS, type MoreLink } from './moreLinks.ts';
import { useMoreBadges } from './useMoreBadges.ts';

function MoreRow({ link, badge }: { link: MoreLink; badge?: BadgeProps }): ReactElement {
  return (
    <ListRow
      title={link.title}
      leading={<IconTile icon={link.icon} tone={link.tone} size={36} />}
      trailing={badge && <Badge {...badge} />}
      onPress={() => router.push(link.path)}
    />
  );
}

export function MoreScreen(): ReactElement {
  const { user } = useAccount();
  const airport = useAirport();
  const badges = useMoreBadges();
  const sections = MORE_SECTIONS.map(({ title, links }) => ({
    title,
    links: links.filter((link) => hasPermission(airport, link.permission)),
  })).filter(({ links }) => links.length > 0);

  return (
    <Screen
      title="More"
      variant="tab"
      actions={<IconButton icon={Search} label="Search" onPress={() => router.push('/search')} />}
    >
      <ScrollContent>
        <Card>
          <ListRow
            title={user.name}
            subtitle={joinDetails(ROLE_LABELS[airport.role], airport.name)}
            leading={<Avatar name={user.name} size={48} />}
            onPress={() => router.push('/account')}
          />
        </Card>
        {sections.map(({ title, links }) => (
          <Section key={title} title={title}>
            <Card>
              {links.map((link) => (
                <MoreRow key={link.path} link={link} badge={badges[link.path]} />
              ))}
            </Card>
          </Section>
        ))}
        <SignOutButton />
      </ScrollContent>
    </Screen>
  );
}
