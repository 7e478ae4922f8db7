import { idParams, listQuery, pageOf } from '@factory-ops/domain/common/schemas';
import {
  calibration,
  instrument,
  instrumentChanges,
  instrumentQuery,
  newCalibration,
  newInstrument,
} from '@factory-ops/domain/instruments/schemas';

import { getInstrument, listCalibrations, listInstruments } from './queries';
import { changeInstrument, createInstrument, markCalibrated, removeInstrument } from './service';
import { resource } from '../../platform/http/resource';
import { read, write } from '../../platform/http/routes';

const history = { path: '/instruments/:id/calibrations', params: idParams };

export const instrumentRoutes = [
  ...resource({
    path: '/instruments',
    noun: 'instrument',
    record: instrument,
    list: { needs: 'instruments.read', query: instrumentQuery, run: listInstruments },
    get: { needs: 'instruments.read', run: getInstrument },
    create: { needs: 'instruments.manage', body: newInstrument, run: createInstrument },
    change: { needs: 'instruments.manage', body: instrumentChanges, run: changeInstrument },
    remove: { needs: 'instruments.manage', run: removeInstrument },
  }),
  read({
    ...history,
    summary: 'An instrument’s calibrations, latest first',
    needs: 'instruments.read',
    query: listQuery,
    answer: pageOf(calibration),
    handle: (context, { params, query }) => listCalibrations(context, params.id, query),
  }),
  write({
    ...history,
    method: 'POST',
    summary: 'Mark an instrument calibrated; answers with the instrument',
    needs: 'instruments.calibrate',
    body: newCalibration,
    apply: (context, { params, body }) => markCalibrated(context, params.id, body),
    answer: instrument,
    readBack: (context, { params }) => getInstrument(context, params.id),
  }),
];
