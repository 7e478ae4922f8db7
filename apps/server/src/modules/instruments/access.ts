import { calibrations, instruments } from './tables';
import {
  atOwnSite,
  CALLER,
  may,
  ownerFunction,
  readAndManage,
  tableAccess,
} from '../../platform/database/policies';

/** A subordinate may not edit an instrument, so a calibration that the policies let in moves the date itself. */
const applyCalibration = ownerFunction(
  'apply_calibration()',
  `returns trigger language plpgsql as $$ begin
    update instruments set last_calibrated = new.date, cert_path = new.cert_path, version = version + 1
      where company_id = new.company_id and id = new.instrument_id and last_calibrated <= new.date
        and (last_calibrated, cert_path) is distinct from (new.date, new.cert_path);
    return null;
  end $$`,
);

export const instrumentAccess = [
  tableAccess(instruments, readAndManage('instruments.read', 'instruments.manage')),
  tableAccess(calibrations, {
    select: may('instruments.read'),
    insert: `${may('instruments.calibrate')} and by_id = ${CALLER.member} and exists (
      select from instruments where instruments.id = instrument_id and ${atOwnSite('site_id')})`,
    update: may('instruments.manage'),
  }),
  applyCalibration,
  'create trigger applied after insert on calibrations for each row execute function app.apply_calibration()',
];
