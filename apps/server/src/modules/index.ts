import { accountModule } from './account';
import { authModule } from './auth';
import { companyModule } from './company';
import { companyExportModule } from './company-export';
import { dashboardModule } from './dashboard';
import { dispatchModule } from './dispatches';
import { documentModule } from './documents';
import { expenseModule } from './expenses';
import { filesModule } from './files';
import { importModule } from './imports';
import { instrumentModule } from './instruments';
import { invitationModule } from './invitations';
import { memberModule } from './members';
import { orderModule } from './orders';
import { partnerModule } from './partners';
import { productionModule } from './production';
import { productModule } from './products';
import { receivableModule } from './receivables';
import { reportModule } from './reports';
import { siteModule } from './sites';
import { stockModule } from './stock';
import { storageModule } from './storage';
import { taskModule } from './tasks';
import { testModule } from './tests';
import { uploadModule } from './uploads';
import type { Module } from '../platform/module';
import { receiptAccess } from '../platform/receipts/write-once';

/** A module comes after those whose views and functions its policies use. */
const areas: Module[] = [
  authModule,
  companyModule,
  siteModule,
  memberModule,
  invitationModule,
  companyExportModule,
  storageModule,
  partnerModule,
  dashboardModule,
  productModule,
  instrumentModule,
  taskModule,
  expenseModule,
  receivableModule,
  accountModule,
  stockModule,
  orderModule,
  uploadModule,
  documentModule,
  productionModule,
  dispatchModule,
  testModule,
  reportModule,
  importModule,
];

export const modules: Module[] = [...areas, filesModule(areas.flatMap((area) => area.fileHolders ?? []))];

export const accessSql = [receiptAccess, ...modules.flatMap((module) => module.access)].join(';\n');
