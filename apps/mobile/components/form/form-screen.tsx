import { useNavigation, usePreventRemove } from '@react-navigation/native';
import type { ReactElement, ReactNode } from 'react';
import { type FieldValues, useFormState } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';

import { SIZE } from '@/constants/sizes';
import { useWide } from '@/hooks/use-wide';

import { ask } from '../ask';
import type { HeaderProps } from '../header';
import { Row, Stack } from '../layout';
import { Screen, ScrollBody } from '../screen';
import { discardQuestion } from './discard-question';
import { FormScope, type RecordForm } from './form-context';
import { FormStatus, SubmitButton, type SubmitProps } from './form-status';

interface FormScreenProps<Values extends FieldValues> extends HeaderProps, SubmitProps<Values> {
  /** Stands beside the main button: what saving will do. */
  summary?: ReactNode;
  children: ReactNode;
}

function LeaveGuard<Values extends FieldValues>({ form }: { form: RecordForm<Values> }): null {
  const navigation = useNavigation();
  const { isDirty } = useFormState({ control: form.fields.control });
  usePreventRemove(isDirty, ({ data }) => {
    if (form.isSaved()) return navigation.dispatch(data.action);
    void ask(discardQuestion()).then((agreed) => agreed && navigation.dispatch(data.action));
  });
  return null;
}

/** A stack of sections above a fixed footer. It asks before typed text is lost. */
export function FormScreen<Values extends FieldValues>({
  title,
  action,
  summary,
  children,
  ...submit
}: FormScreenProps<Values>): ReactElement {
  const { form } = submit;
  const wide = useWide();
  const footer = (
    <>
      <FormStatus form={form} />
      <Row gap="md" justify="flex-end">
        {summary ? (
          <Stack grow gap="none">
            {summary}
          </Stack>
        ) : null}
        <View style={wide ? styles.besideSummary : styles.fill}>
          <SubmitButton {...submit} />
        </View>
      </Row>
    </>
  );
  return (
    <FormScope form={form}>
      <LeaveGuard form={form} />
      <Screen title={title} action={action} footer={footer}>
        <ScrollBody>{children}</ScrollBody>
      </Screen>
    </FormScope>
  );
}

const styles = StyleSheet.create({ fill: { flex: 1 }, besideSummary: { minWidth: SIZE.listPane / 2 } });
