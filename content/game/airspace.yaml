- id: 91-130-prior-to-entering
  categories: [airplane, helicopter]
  kind: legal
  prompt: You enter Class C first and call approach once inside.
  isLegal: false
  rule: Establish two-way communication before you enter.
  source: {doc: 14 CFR 91, locator: '91.130', keyTerms: [prior to entering]}
- id: 91-130-two-way-radio-communications
  categories: [airplane, helicopter]
  kind: legal
  prompt: Approach answers with only your call sign and "stand by". Properly equipped, you enter Class C.
  isLegal: true
  rule: Class C needs two-way communication, not a clearance.
  source: {doc: 14 CFR 91, locator: '91.130', keyTerms: [two-way radio communications]}
- id: 91-131-atc-clearance
  categories: [airplane, helicopter]
  kind: legal
  prompt: Approach says your call sign and "stand by". You enter Class B.
  isLegal: false
  rule: Class B needs an actual clearance.
  source: {doc: 14 CFR 91, locator: '91.131', keyTerms: [ATC clearance]}
- id: 91-131-student-pilot
  categories: [airplane, helicopter]
  kind: legal
  prompt: A student with the training and a current endorsement for that Class B solos through it on a clearance.
  isLegal: true
  rule: A student may enter with the specific training and endorsement.
  source: {doc: 14 CFR 91, locator: '91.131', keyTerms: [student pilot]}
- id: 91-133-prohibited-area
  categories: [airplane, helicopter]
  kind: legal
  prompt: You cut across the corner of a prohibited area without permission.
  isLegal: false
  rule: Entry needs the permission of the using or controlling agency.
  source: {doc: 14 CFR 91, locator: '91.133', keyTerms: [prohibited area]}
- id: 91-133-controlling-agency
  categories: [airplane, helicopter]
  kind: legal
  prompt: You cross a restricted area with the controlling agency's permission.
  isLegal: true
  rule: With permission you may enter.
  source: {doc: 14 CFR 91, locator: '91.133', keyTerms: [controlling agency]}
- id: 91-135-instrument-flight-rules
  categories: [airplane, helicopter]
  kind: legal
  prompt: On a clear day, you climb VFR into Class A.
  isLegal: false
  rule: Class A is flown under IFR, with a clearance.
  source: {doc: 14 CFR 91, locator: '91.135', keyTerms: [instrument flight rules]}
- id: 91-141-the-president
  categories: [airplane, helicopter]
  kind: legal
  prompt: You sightsee inside a presidential flight restriction, against its NOTAM, because you had not read it.
  isLegal: false
  rule: The published restrictions apply whether or not you read them.
  source: {doc: 14 CFR 91, locator: '91.141', keyTerms: [the President]}
- id: 91-155-less-than-10000-feet
  categories: [airplane, helicopter]
  kind: legal
  prompt: In Class E at 4,500 feet, you fly VFR 700 feet below a cloud with 4 miles of visibility.
  isLegal: true
  rule: You need 3 miles and 500 feet below.
  source: {doc: 14 CFR 91, locator: '91.155', keyTerms: ['Less than 10,000 feet MSL']}
- id: 91-155-class-d
  categories: [airplane, helicopter]
  kind: legal
  prompt: A Class D airport reports a 1,600-foot ceiling and 4 miles. You fly the pattern VFR at 1,000 feet AGL.
  isLegal: true
  rule: You have 3 miles, a 1,000-foot ceiling and 500 feet below cloud.
  source: {doc: 14 CFR 91, locator: '91.155', keyTerms: [Class D]}
- id: 91-155-clear-of-clouds
  categories: [airplane, helicopter]
  kind: legal
  prompt: Cleared into Class B with 4 miles of visibility, you pass 200 feet below a cloud.
  isLegal: true
  rule: Class B requires 3 miles and staying clear of clouds.
  source: {doc: 14 CFR 91, locator: '91.155', keyTerms: [Clear of Clouds]}
- id: 91-155-500-feet-below
  categories: [airplane, helicopter]
  kind: legal
  prompt: In Class D, you fly VFR 300 feet below the clouds.
  isLegal: false
  rule: In Class D, stay 500 feet below clouds.
  source: {doc: 14 CFR 91, locator: '91.155', keyTerms: [500 feet below]}
- id: 91-155-class-c
  categories: [airplane, helicopter]
  kind: number
  prompt: What visibility does basic VFR need in Class C?
  answer: 3
  distractors: [1, 5]
  unit: SM
  rule: Class C requires 3 statute miles.
  source: {doc: 14 CFR 91, locator: '91.155', keyTerms: [Class C]}
- id: 91-155-5-statute-miles
  categories: [airplane, helicopter]
  kind: number
  prompt: What visibility does VFR need in Class E at 10,500 feet MSL?
  answer: 5
  distractors: [1, 3]
  unit: SM
  rule: At and above 10,000 feet MSL, you need 5 miles.
  source: {doc: 14 CFR 91, locator: '91.155', keyTerms: [5 statute miles]}
- id: 91-155-2000-feet-horizontal
  categories: [airplane, helicopter]
  kind: number
  prompt: In Class E at 5,500 feet, how far must you stay from clouds horizontally?
  answer: 2000
  distractors: [500, 1000]
  unit: ft
  rule: Below 10,000 feet, keep 2,000 feet to the side.
  source: {doc: 14 CFR 91, locator: '91.155', keyTerms: ['2,000 feet horizontal']}
- id: 91-155-1000-feet-above
  categories: [airplane, helicopter]
  kind: number
  prompt: In Class E at 6,500 feet, how far above a cloud must you stay?
  answer: 1000
  distractors: [500, 2000]
  unit: ft
  rule: Stay 1,000 feet above clouds.
  source: {doc: 14 CFR 91, locator: '91.155', keyTerms: ['1,000 feet above']}
- id: 91-155-ceiling-is-less-than
  categories: [airplane, helicopter]
  kind: number
  prompt: In an airport's surface area, what is the lowest ceiling that you may fly beneath under basic VFR?
  answer: 1000
  distractors: [500, 1500]
  unit: ft
  rule: Below a 1,000-foot ceiling, you need special VFR or IFR.
  source: {doc: 14 CFR 91, locator: '91.155', keyTerms: ['ceiling is less than 1,000 feet']}
- id: 91-155-1000-feet-below
  categories: [airplane, helicopter]
  kind: legal
  prompt: In Class E at 11,500 feet, you fly VFR 1,200 feet below a cloud deck with 6 miles of visibility.
  isLegal: true
  rule: At and above 10,000 feet MSL, you need 5 miles and 1,000 feet below.
  source: {doc: 14 CFR 91, locator: '91.155', keyTerms: ['1,000 feet below']}
- id: 91-155-more-than-1200-feet
  categories: [airplane, helicopter]
  kind: legal
  prompt: By day, you fly VFR in Class G at 2,000 feet AGL and 4,000 MSL, far from any cloud, with 2 miles of visibility.
  isLegal: true
  rule: By day, that part of Class G needs 1 mile.
  source: {doc: 14 CFR 91, locator: '91.155', keyTerms: ['More than 1,200 feet above the surface']}
- id: 91-155-ground-visibility
  categories: [airplane, helicopter]
  kind: legal
  prompt: A Class D airport reports clear skies and exactly 3 miles in haze. You fly its pattern under basic VFR.
  isLegal: true
  rule: The pattern in a surface area needs at least 3 miles.
  source: {doc: 14 CFR 91, locator: '91.155', keyTerms: [ground visibility]}
- id: 91-157-with-an-atc-clearance
  categories: [airplane, helicopter]
  kind: legal
  prompt: By day, on a special VFR clearance, you enter a Class E surface area with 2 miles of visibility, clear of clouds.
  isLegal: true
  rule: With an ATC clearance, that meets the special VFR conditions.
  source: {doc: 14 CFR 91, locator: '91.157', keyTerms: [With an ATC clearance]}
- id: 91-157-clear-of-clouds
  categories: [airplane, helicopter]
  kind: legal
  prompt: On a special VFR clearance, you climb through a thin cloud layer.
  isLegal: false
  rule: Special VFR must stay clear of clouds.
  source: {doc: 14 CFR 91, locator: '91.157', keyTerms: [Clear of clouds]}
- id: 91-215-mode-c-capability
  categories: [airplane, helicopter]
  kind: legal
  prompt: With no transponder, you fly in Class G at 3,000 feet MSL, 100 miles from any Class B or C airport.
  isLegal: true
  rule: No transponder is required there.
  source: {doc: 14 CFR 91, locator: '91.215', keyTerms: [Mode C capability]}
- id: 91-215-30-nautical-miles
  categories: [airplane, helicopter]
  kind: number
  prompt: How far from a major Class B airport does the Mode C veil reach?
  answer: 30
  distractors: [10, 20]
  unit: NM
  rule: An altitude-reporting transponder is needed within 30 NM.
  source: {doc: 14 CFR 91, locator: '91.215', keyTerms: [30 nautical miles]}
- id: 91-215-10000-feet-msl
  categories: [airplane, helicopter]
  kind: number
  prompt: Over low ground, from what altitude is a Mode C transponder required in the 48 states?
  answer: 10000
  distractors: [12500, 18000]
  unit: ft
  rule: It is required from 10,000 feet MSL, except within 2,500 feet of the surface.
  source: {doc: 14 CFR 91, locator: '91.215', keyTerms: ['10,000 feet MSL']}
- id: 91-215-above-the-ceiling
  categories: [airplane, helicopter]
  kind: legal
  prompt: With no transponder or ATC approval, you overfly Class C at 6,500 feet MSL.
  isLegal: false
  rule: Above Class C, up to 10,000 feet MSL, you need a transponder.
  source: {doc: 14 CFR 91, locator: '91.215', keyTerms: [above the ceiling]}
- id: 91-215-transponder-on-operation
  categories: [airplane, helicopter]
  kind: legal
  prompt: In Class E, you switch off your working transponder for privacy.
  isLegal: false
  rule: In controlled airspace a working transponder must be on.
  source: {doc: 14 CFR 91, locator: '91.215', keyTerms: [Transponder-on operation]}
