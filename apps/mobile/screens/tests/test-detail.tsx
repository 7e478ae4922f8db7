import { formatInstant } from '@factory-ops/domain/common/days';
import { type TestResult, testVoiding } from '@factory-ops/domain/tests/schemas';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/button';
import { Section } from '@/components/card';
import { TextField } from '@/components/form/fields';
import { FormDialog } from '@/components/form/form-dialog';
import { Row } from '@/components/layout';
import { Notice } from '@/components/notice';
import { Pill } from '@/components/pill';
import { Fact, ItemRow } from '@/components/rows';
import { Screen, ScrollBody } from '@/components/screen';
import { Loaded } from '@/components/states';
import { useCan } from '@/hooks/use-membership';
import { useRecordForm } from '@/hooks/use-record-form';
import { go } from '@/navigation/go';
import type { DetailPaneProps } from '@/navigation/list-and-detail';
import { useTest, voidTest } from '@/services/tests';

import { limitsText, readingText } from './reading-texts';
import { ResultPill } from './result-pill';

function VoidDialog({ id, onClose }: { id: string; onClose: () => void }): ReactElement {
  const { t } = useTranslation();
  const form = useRecordForm({
    schema: testVoiding,
    defaultValues: { reason: '' },
    send: (voiding) => voidTest(id, voiding),
    onSaved: onClose,
  });
  return (
    <FormDialog
      danger
      form={form}
      title={t('tests.voidResult')}
      submitLabel={t('tests.void')}
      onClose={onClose}
    >
      <TextField name="reason" label={t('common.reason')} autoFocus />
    </FormDialog>
  );
}

function TestActions({ test }: { test: TestResult }): ReactElement {
  const { t } = useTranslation();
  const [voiding, setVoiding] = useState(false);
  const mayRecord = useCan('tests.record');
  const mayVoid = useCan('tests.manage') && !test.voidedAt;
  const { kind, productId, batchNo, orderId, partnerId } = test;
  const subject = {
    kind,
    productId,
    batchNo,
    orderId: orderId ?? undefined,
    partnerId: partnerId ?? undefined,
  };
  return (
    <Row wrap>
      {mayRecord && (
        <Button grow kind="soft" label={t('tests.retest')} onPress={() => go('TestForm', subject)} />
      )}
      {mayVoid && (
        <Button grow kind="danger" label={t('tests.voidResult')} onPress={() => setVoiding(true)} />
      )}
      {voiding && <VoidDialog id={test.id} onClose={() => setVoiding(false)} />}
    </Row>
  );
}

export function TestDetail({ id }: DetailPaneProps): ReactElement {
  const { t } = useTranslation();
  const stored = useTest(id);
  return (
    <Screen title={t('tests.one')}>
      <Loaded reading={stored}>
        {(test) => (
          <ScrollBody onRefresh={stored.refresh}>
            {test.voidedAt ? (
              <Notice
                tone="neutral"
                message={t('tests.voidedBy', { name: test.voidedByName, reason: test.voidReason })}
              />
            ) : (
              <Notice
                tone={test.overallPass ? 'good' : 'bad'}
                message={t(test.overallPass ? 'tests.overallPass' : 'tests.overallFail')}
              />
            )}
            {test.batch?.onHold && <Notice tone="warning" message={t('tests.batchOnHold')} />}
            <Section title={test.productName} action={<Pill label={t(`tests.kinds.${test.kind}`)} />}>
              <Fact label={t('tests.batch')} value={test.batchNo} />
              <Fact label={t('tests.order')} value={test.orderNumber} />
              <Fact
                label={t(test.kind === 'raw_material' ? 'tests.supplier' : 'tests.customer')}
                value={test.partnerName}
              />
              <Fact label={t('tests.instrument')} value={test.instrument?.name} />
              <Fact label={t('tests.testedBy')} value={test.testedByName} />
              <Fact label={t('tests.testedOn')} value={formatInstant(test.testedAt)} />
              <Fact label={t('common.note')} value={test.note} />
            </Section>
            <Section title={t('tests.readings')}>
              {test.readings.map((reading) => (
                <ItemRow
                  key={reading.param}
                  title={`${reading.param}: ${readingText(t, reading)}`}
                  subtitle={limitsText(t, reading)}
                  trailing={<ResultPill pass={reading.pass} />}
                />
              ))}
              {test.notTested.map((skipped) => (
                <ItemRow
                  key={skipped.param}
                  title={skipped.param}
                  subtitle={limitsText(t, skipped)}
                  trailing={<Pill label={t('tests.notTested')} />}
                />
              ))}
            </Section>
            <TestActions test={test} />
          </ScrollBody>
        )}
      </Loaded>
    </Screen>
  );
}
