- id: 91-151-20-minutes
  categories: [helicopter]
  kind: number
  prompt: What fuel reserve does a helicopter need for day VFR?
  answer: 20
  distractors: [30, 45]
  unit: min
  rule: Plan to reach the first landing point with 20 minutes at normal cruise.
  source: {doc: 14 CFR 91, locator: '91.151', keyTerms: [20 minutes]}
- id: 91-151-rotorcraft
  categories: [helicopter]
  kind: legal
  prompt: You begin a night VFR helicopter flight with a 25-minute reserve, after allowing for the wind.
  isLegal: true
  rule: The rotorcraft reserve is 20 minutes, day or night.
  source: {doc: 14 CFR 91, locator: '91.151', keyTerms: [rotorcraft]}
- id: 91-151-considering-wind-2
  categories: [helicopter]
  kind: legal
  prompt: Your fuel leaves exactly a 20-minute reserve in still air. You lift off into a strong forecast headwind.
  isLegal: false
  rule: The reserve must allow for wind and forecast weather.
  source: {doc: 14 CFR 91, locator: '91.151', keyTerms: [considering wind]}
- id: 91-167-30-minutes
  categories: [helicopter]
  kind: number
  prompt: In IFR conditions, what reserve does a helicopter need after the alternate?
  answer: 30
  distractors: [20, 45]
  unit: min
  rule: A helicopter needs 30 minutes at normal cruise.
  source: {doc: 14 CFR 91, locator: '91.167', keyTerms: [30 minutes]}
- id: 91-169-2-statute-miles
  categories: [helicopter]
  kind: number
  prompt: What forecast visibility does a helicopter need to file IFR without an alternate?
  answer: 2
  distractors: [1, 3]
  unit: SM
  rule: At least 2 miles, at arrival and for an hour after.
  source: {doc: 14 CFR 91, locator: '91.169', keyTerms: [2 statute miles]}
- id: 91-169-200-feet-above-the
  categories: [helicopter]
  kind: number
  prompt: At a helicopter's alternate, how far above the approach minimum must the ceiling be?
  answer: 200
  distractors: [400, 600]
  unit: ft
  rule: It must be 200 feet above the minimum for the approach.
  source: {doc: 14 CFR 91, locator: '91.169', keyTerms: [200 feet above the minimum]}
- id: 91-169-400-feet-above-the
  categories: [helicopter]
  kind: number
  prompt: For a helicopter to file IFR without an alternate, the ceiling must be at least 1,000 feet, and also how far above the lowest approach minimum?
  answer: 400
  distractors: [200, 600]
  unit: ft
  rule: Use the higher of 1,000 feet and 400 feet above the lowest minimum.
  source: {doc: 14 CFR 91, locator: '91.169', keyTerms: [400 feet above the lowest]}
- id: 91-119-a-helicopter-may-be
  categories: [helicopter]
  kind: legal
  prompt: You fly a helicopter at 400 feet over farms, with safe landing spots and no hazard to anyone.
  isLegal: true
  rule: Helicopters may go below the usual minimums if they create no hazard.
  source: {doc: 14 CFR 91, locator: '91.119', keyTerms: [A helicopter may be operated]}
- id: 91-119-routes-or-altitudes-specifically
  categories: [helicopter]
  kind: legal
  prompt: You fly low over a city, ignoring the altitudes that the FAA prescribes for helicopters there.
  isLegal: false
  rule: The low-altitude allowance requires following prescribed routes and altitudes.
  source: {doc: 14 CFR 91, locator: '91.119', keyTerms: [routes or altitudes specifically prescribed]}
- id: 91-119-without-hazard
  categories: [helicopter]
  kind: legal
  prompt: You hover low over a beach, and the downwash throws umbrellas at people.
  isLegal: false
  rule: Low flight is allowed only without hazard to people or property.
  source: {doc: 14 CFR 91, locator: '91.119', keyTerms: [without hazard]}
- id: 91-126-must-avoid-the-flow
  categories: [helicopter]
  kind: legal
  prompt: At a Class G airport with no tower, you cut across the airplanes' final, forcing one around.
  isLegal: false
  rule: Helicopters must avoid the flow of fixed-wing traffic.
  source: {doc: 14 CFR 91, locator: '91.126', keyTerms: [must avoid the flow]}
- id: 91-126-any-other-powered-aircraft
  categories: [helicopter]
  kind: legal
  prompt: At a Class G airport with no tower, you make right turns to a helipad, clear of the airplanes' left pattern.
  isLegal: true
  rule: The left-turn rule is for airplanes. You must avoid their flow.
  source: {doc: 14 CFR 91, locator: '91.126', keyTerms: [any other powered aircraft]}
- id: 91-155-for-helicopters
  categories: [helicopter]
  kind: number
  prompt: What visibility does a helicopter need by day in Class G at 700 feet AGL?
  answer: 0.5
  distractors: [1, 3]
  unit: SM
  rule: Half a mile, clear of clouds.
  source: {doc: 14 CFR 91, locator: '91.155', keyTerms: [For helicopters]}
- id: 91-155-for-helicopters-2
  categories: [helicopter]
  kind: number
  prompt: What visibility does a helicopter need en route at night in Class G at 700 feet AGL?
  answer: 1
  distractors: [0.5, 3]
  unit: SM
  rule: One mile, clear of clouds.
  source: {doc: 14 CFR 91, locator: '91.155', keyTerms: [For helicopters]}
- id: 91-155-helipad-of-intended-landing
  categories: [helicopter]
  kind: legal
  prompt: At night in Class G with 3/4 mile of visibility, you fly a pattern within half a mile of your helipad, clear of clouds.
  isLegal: true
  rule: That close to the pad, half a mile is enough.
  source: {doc: 14 CFR 91, locator: '91.155', keyTerms: [helipad of intended landing]}
- id: 91-155-class-e
  categories: [helicopter]
  kind: legal
  prompt: You fly a helicopter under basic VFR in Class E with 2 miles of visibility.
  isLegal: false
  rule: In Class E, helicopters need 3 miles like everyone else.
  source: {doc: 14 CFR 91, locator: '91.155', keyTerms: [Class E]}
- id: 91-157-except-for-helicopters
  categories: [helicopter]
  kind: legal
  prompt: You fly a helicopter on a special VFR clearance with 3/4 mile of visibility, clear of clouds.
  isLegal: true
  rule: The 1-mile minimum does not apply to helicopters.
  source: {doc: 14 CFR 91, locator: '91.157', keyTerms: [Except for helicopters]}
- id: 91-157-between-sunrise-and-sunset-2
  categories: [helicopter]
  kind: legal
  prompt: With no instrument rating, you fly a helicopter on a special VFR clearance at night.
  isLegal: true
  rule: The night instrument requirement does not apply to helicopters.
  source: {doc: 14 CFR 91, locator: '91.157', keyTerms: [between sunrise and sunset]}
- id: 61-57-same-category-class-and-3
  categories: [helicopter]
  kind: legal
  prompt: Current only in airplanes, you take a passenger in a helicopter.
  isLegal: false
  rule: The landings must be in the same category and class.
  source: {doc: 14 CFR 61, locator: '61.57', keyTerms: ['same category, class, and type']}
- id: 91-107-float-equipped-rotorcraft
  categories: [helicopter]
  kind: legal
  prompt: A helper pushes your float helicopter off the dock while not seated or belted.
  isLegal: true
  rule: The person pushing off or mooring is excepted from the belt rule.
  source: {doc: 14 CFR 91, locator: '91.107', keyTerms: [float equipped rotorcraft]}
