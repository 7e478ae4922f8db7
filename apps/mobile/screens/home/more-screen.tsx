import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Section } from '@/components/card';
import { Pill } from '@/components/pill';
import { ItemRow } from '@/components/rows';
import { Screen, ScrollBody } from '@/components/screen';
import { useMembership } from '@/hooks/use-membership';
import { useStored } from '@/store/store';

import { ShortcutGrid } from './shortcut-grid';

export default function MoreScreen(): ReactElement {
  const { t } = useTranslation();
  const name = useStored((state) => state.session.me?.name ?? '');
  const { companyName, role } = useMembership();
  return (
    <Screen title={t('places.More')}>
      <ScrollBody>
        <Section>
          <ItemRow
            icon="person"
            title={name}
            subtitle={companyName}
            trailing={<Pill tone="info" label={t(`roles.${role}`)} />}
          />
        </Section>
        <Section>
          <ShortcutGrid />
        </Section>
      </ScrollBody>
    </Screen>
  );
}
