import { mayWriteAt } from '@factory-ops/domain/company/permissions';
import type { Site } from '@factory-ops/domain/company/schemas';
import { type ReactElement, useEffect } from 'react';
import { useFormContext, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useMembership } from '@/hooks/use-membership';
import { useChoices } from '@/services/choices';

import { PickerField } from './picker-field';
import { siteSource } from './sources';

// People work at one site for hours, so the last one chosen is the likeliest.
const lastChosen = new Map<string, string>();

/** The site of an entry, among the member's own, filled in with the likely one. With one site in the company it shows nothing. */
export function SiteField({ name = 'siteId', label }: { name?: string; label?: string }): ReactElement {
  const { t } = useTranslation();
  const member = useMembership();
  const { setValue, resetField } = useFormContext();
  const chosen: string | null | undefined = useWatch({ name });
  const sites = useChoices<Site>(siteSource.path).data;
  const offers = (site: Site): boolean => mayWriteAt(member, site.id);
  const own = sites?.filter(offers);
  const likely = (own?.find((site) => site.id === lastChosen.get(member.memberId)) ?? own?.[0])?.id;

  useEffect(() => {
    if (chosen || !likely) return;
    // As the default too, so that an untouched form does not count as changed.
    resetField(name, { defaultValue: likely });
    setValue(name, likely);
  }, [chosen, likely, name, setValue, resetField]);

  return (
    <View style={sites?.length === 1 && chosen === likely && { display: 'none' }}>
      <PickerField
        name={name}
        label={label ?? t('pickers.site')}
        source={{ ...siteSource, offers }}
        onPicked={(site) => site && lastChosen.set(member.memberId, site.id)}
      />
    </View>
  );
}
