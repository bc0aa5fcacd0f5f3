import { packProcedures, unpackProcedures } from '@/content/navdata-packing';

import { parseCifp } from './parse-cifp';

// The ILS RWY 1L at Napa from cycle 2604, with the records that it refers to.
const RECORDS = `
HDR04                                 CODED INSTRUMENT FLIGHT PROCEDURES VOLUME 2604  EFFECTIVE 16 APR 2026
SUSAD        SGD   K2011210VTLW N38104570W122222335    N38104570W122222335E0170000051     NARSCAGGS ISLAND
SUSAEAENRT   BURDE K20    C     N38061944W122353503                       E0131     NAR           BURDE
SUSAEAENRT   REBAS K20    C   L N37562646W122230120                       E0130     NAR           REBAS
SUSAP KAPCK2AAPC     0     059YHN38124748W122165047E015000036         1800018000C    MNAR    NAPA COUNTY
SUSAP KAPCK2CCIKPI K20    C     N38072245W122193377                       E0130     NAR           CIKPI
SUSAP KAPCK2CFESAV K20    C     N38014485W122221516                       E0130     NAR           FESAV
SUSAP KAPCK2FI01L  AREBAS 010REBASK2EA0E  A    IF                                             18000                 0 NS
SUSAP KAPCK2FI01L  AREBAS 020         0        VI                     3210        + 02600                           0 NS
SUSAP KAPCK2FI01L  AREBAS 030FESAVK2PC0EE B    CF IAPCK2      1857012500570039PI  + 02600                           0 NS
SUSAP KAPCK2FI01L  ASGD   010SGD  K2D 0V       IF                                             18000                 0 NS
SUSAP KAPCK2FI01L  ASGD   020FESAVK2PC0EY      TF                                 + 02600                           0 NS
SUSAP KAPCK2FI01L  ASGD   030FESAVK2PC0EE AR   HF IAPCK2      185701250057T010PI  + 02600                           0 NS
SUSAP KAPCK2FI01L  I      010FESAVK2PC0E  I    IF IAPCK2      18570125        PI  J 026000180018000                 0 NS
SUSAP KAPCK2FI01L  I      020CIKPIK2PC0E  F    CF IAPCK2      1857006500600060PI  H 0180001800            SGD   K2D 0 NS
SUSAP KAPCK2FI01L  I      030RW01LK2PG0GY M    CF IAPCK2      1857001100600055PI    00065             -300          0 NS
SUSAP KAPCK2FI01L  I      040         0  M     CA                     0057        + 00500                           0 NS
SUSAP KAPCK2FI01L  I      050SGD  K2D 0V   L   DF                                                                   0 NS
SUSAP KAPCK2FI01L  I      060BURDEK2EA0EY      TF                                 + 03200                           0 NS
SUSAP KAPCK2FI01L  I      070BURDEK2EA0EE  R   HM                     2300T010    + 03200                           0 NS
SUSAP KAPCK2GRW01L   0059300060 N38122872W122170698         -0027400015000050150IIAPC1
SUSAP KAPCK2IIAPC1   011130RW01LN38132816W1221638440057N38123834W1221704370500 09830600300E01505000012
SUSAP KAPCK2SSGD  K2D                 0   090270043252703600502536009003825                                            M
`;

function parseApproach(text = RECORDS) {
  return parseCifp(text).airports[0].approaches[0];
}

it('reads the cycle from the header', () => {
  expect(parseCifp(RECORDS)).toMatchObject({ cycle: '2604', effectiveDate: '16 APR 2026' });
});

it('rejects a file without a header', () => {
  expect(() => parseCifp('<html></html>')).toThrow('header');
});

it('splits the legs after the missed approach point', () => {
  const { finalLegs, missedLegs } = parseApproach();
  expect(finalLegs.map(({ fix }) => fix.ident)).toEqual(['FESAV', 'CIKPI', 'RW01L']);
  expect(missedLegs.map(({ pathTerminator }) => pathTerminator)).toEqual(['CA', 'DF', 'TF', 'HM']);
});

it('converts degrees, minutes and seconds', () => {
  expect(parseApproach().finalLegs[1].fix).toMatchObject({ lat: 38.1229, lon: -122.32605 });
});

it('reads a timed hold', () => {
  expect(parseApproach().missedLegs[3]).toMatchObject({
    courseDeg: 230,
    durationMin: 1,
    distanceNm: undefined,
    turnDirection: 'right',
    minAltitudeFt: 3200,
  });
});

it('leaves out only the transition whose fix is not defined', () => {
  const text = RECORDS.replace(/^SUSAEAENRT {3}REBAS.*$/m, '');
  expect(parseApproach(text).transitions.map(({ name }) => name)).toEqual(['SGD']);
});

it('reports an approach whose final fix is not defined', () => {
  const { errors } = parseCifp(RECORDS.replace(/^SUSAP KAPCK2CCIKPI.*$/m, ''));
  expect(errors).toEqual([expect.stringContaining('KAPC I01L')]);
});

it('loses nothing in packing', () => {
  const [airport] = parseCifp(RECORDS).airports;
  const packed = JSON.parse(JSON.stringify(packProcedures(airport)));
  expect(unpackProcedures(packed).approaches).toEqual(airport.approaches);
});
