import { formatDay, formatInstant } from '@factory-ops/domain/common/days';
import { formatQuantity } from '@factory-ops/domain/common/decimal';
import type { DispatchCertificate, TestResult } from '@factory-ops/domain/tests/schemas';
import type { TFunction } from 'i18next';

import { limitsText, readingText } from './reading-texts';
import { type Html, html, type HtmlPart } from '../../lib/html';
import {
  type PrintedDocument,
  printedDocument,
  printedFacts,
  printedSignatures,
  printedTable,
} from '../../lib/printed-document';

interface Issuer {
  t: TFunction;
  language: string;
  company: { name: string; gstin?: string | null };
}

function mark(t: TFunction, pass: boolean, look: string = ''): Html {
  return html`<span class="${look} ${pass ? 'good' : 'bad'}">${t(pass ? 'tests.pass' : 'tests.fail')}</span>`;
}

function warning(text: string): Html {
  return html`<p><span class="stamp bad">${text}</span></p>`;
}

function resultOf(t: TFunction, test: TestResult): HtmlPart {
  const { instrument } = test;
  const headings = [t('tests.parameter'), t('tests.limits'), t('tests.reading'), t('tests.result')];
  return [
    printedFacts([
      [t('tests.kind'), t(`tests.kinds.${test.kind}`)],
      [t('tests.testedOn'), formatInstant(test.testedAt)],
      [t('tests.testedBy'), test.testedByName],
      [
        t('tests.instrument'),
        instrument && [
          `${instrument.name} (${instrument.serial})`,
          instrument.overdue && html`<div class="bad">${t('tests.calibrationOverdue')}</div>`,
        ],
      ],
    ]),
    printedTable(
      headings.map((heading) => ({ heading })),
      [
        ...test.readings.map((reading) => [
          reading.param,
          limitsText(t, reading),
          readingText(t, reading),
          mark(t, reading.pass),
        ]),
        ...test.notTested.map((param) => [param.param, limitsText(t, param), '', t('tests.notTested')]),
      ],
    ),
    html`<p>${t('tests.result')}: ${mark(t, test.overallPass, 'stamp')}</p>`,
  ];
}

function certificate(
  { t, ...letterhead }: Issuer,
  subtitle: string,
  voided: boolean,
  body: HtmlPart,
): PrintedDocument {
  return printedDocument({
    ...letterhead,
    title: t('tests.certificate'),
    subtitle,
    body: [
      voided && warning(t('tests.void')),
      body,
      printedSignatures([t('tests.testedBy'), t('tests.approvedBy')]),
    ],
  });
}

export function certificateOfResult(issuer: Issuer, test: TestResult): PrintedDocument {
  const { t } = issuer;
  return certificate(issuer, test.batchNo || test.productName, test.voidedAt !== null, [
    printedFacts([
      [t('tests.product'), test.productName],
      [t('tests.batch'), test.batchNo],
      [t(test.kind === 'raw_material' ? 'tests.supplier' : 'tests.customer'), test.partnerName],
      [t('tests.order'), test.orderNumber],
    ]),
    resultOf(t, test),
    test.note && html`<p class="lines">${test.note}</p>`,
  ]);
}

/** A batch's test may name another customer's order, so only its readings are printed. */
export function certificateOfDispatch(issuer: Issuer, dispatch: DispatchCertificate): PrintedDocument {
  const { t } = issuer;
  return certificate(issuer, dispatch.number, dispatch.voided, [
    printedFacts([
      [t('tests.customer'), dispatch.customerName],
      [t('tests.order'), dispatch.orderNumber],
      [t('tests.dispatchedOn'), formatDay(dispatch.date)],
    ]),
    dispatch.lots.map(
      ({ productName, batchNo, quantity, unit, test }) =>
        html`<section class="together">
          <h2>${productName}</h2>
          ${printedFacts([
            [t('tests.batch'), batchNo],
            [t('tests.quantity'), formatQuantity(quantity, unit)],
          ])}
          ${test ? resultOf(t, test) : warning(t('tests.notTested'))}
        </section>`,
    ),
  ]);
}
