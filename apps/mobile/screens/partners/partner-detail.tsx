import type { Partner } from '@factory-ops/domain/partners/schemas';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Linking } from 'react-native';

import { ask } from '@/components/ask';
import { Button } from '@/components/button';
import { Section } from '@/components/card';
import { Row } from '@/components/layout';
import { Pill } from '@/components/pill';
import { Fact } from '@/components/rows';
import { Screen, ScrollBody } from '@/components/screen';
import { Loaded } from '@/components/states';
import { useAction } from '@/hooks/use-action';
import { useCan } from '@/hooks/use-membership';
import { go } from '@/navigation/go';
import type { DetailPaneProps } from '@/navigation/list-and-detail';
import { deletePartner, setPartnerArchived, usePartner } from '@/services/partners';

import { PartnerTypePill } from './partner-type-pill';

function PartnerActions({ partner, onDeleted }: { partner: Partner; onDeleted: () => void }): ReactElement {
  const { t } = useTranslation();
  const archiving = useAction((writeId) => setPartnerArchived(partner, !partner.archived, writeId));
  const deleting = useAction((writeId) => deletePartner(partner.id, writeId).then(onDeleted));
  const question = {
    title: t('partners.deleteTitle', { name: partner.name }),
    message: t('partners.deleteMessage'),
    confirm: t('common.delete'),
    danger: true,
  };
  return (
    <Row wrap>
      <Button
        grow
        kind="soft"
        label={t(partner.archived ? 'common.restore' : 'common.archive')}
        busy={archiving.busy}
        onPress={archiving.run}
      />
      <Button
        grow
        kind="danger"
        label={t('common.delete')}
        busy={deleting.busy}
        onPress={async () => (await ask(question)) && deleting.run()}
      />
    </Row>
  );
}

export function PartnerDetail({ id, onClose }: DetailPaneProps): ReactElement {
  const { t } = useTranslation();
  const reading = usePartner(id);
  const mayManage = useCan('partners.manage');
  const calling = useAction(() => Linking.openURL(`tel:${reading.data?.phone}`));
  return (
    <Screen
      title={t('partners.one')}
      action={mayManage && { label: t('common.edit'), onPress: () => go('PartnerForm', { id }) }}
    >
      <Loaded reading={reading}>
        {(partner) => (
          <ScrollBody onRefresh={reading.refresh}>
            <Section
              title={partner.name}
              action={
                partner.archived ? (
                  <Pill label={t('common.archived')} />
                ) : (
                  <PartnerTypePill type={partner.type} />
                )
              }
            >
              <Fact label={t('partners.contact')} value={partner.contact} />
              <Fact label={t('partners.gstin')} value={partner.gstin} />
              <Fact label={t('partners.address')} value={partner.address} />
              <Fact label={t('partners.materials')} value={partner.materials.join(', ')} />
              {partner.phone && (
                <Button
                  kind="soft"
                  icon="call"
                  label={t('partners.call', { phone: partner.phone })}
                  onPress={calling.run}
                />
              )}
            </Section>
            {mayManage && <PartnerActions partner={partner} onDeleted={onClose} />}
          </ScrollBody>
        )}
      </Loaded>
    </Screen>
  );
}
