- id: 91-151-30-minutes
  categories: [airplane]
  kind: number
  prompt: What fuel reserve does an airplane need for day VFR?
  answer: 30
  distractors: [20, 45]
  unit: min
  rule: Plan to reach the first landing point with 30 minutes at normal cruise.
  source: {doc: 14 CFR 91, locator: '91.151', keyTerms: [30 minutes]}
- id: 91-151-45-minutes
  categories: [airplane]
  kind: number
  prompt: What fuel reserve does an airplane need for night VFR?
  answer: 45
  distractors: [30, 60]
  unit: min
  rule: At night the reserve is 45 minutes.
  source: {doc: 14 CFR 91, locator: '91.151', keyTerms: [45 minutes]}
- id: 91-151-considering-wind
  categories: [airplane]
  kind: legal
  prompt: By day, your fuel leaves exactly a 30-minute reserve in still air. You depart into a strong forecast headwind.
  isLegal: false
  rule: The reserve must allow for wind and forecast weather.
  source: {doc: 14 CFR 91, locator: '91.151', keyTerms: [considering wind]}
- id: 91-167-45-minutes
  categories: [airplane]
  kind: number
  prompt: In IFR conditions, what reserve does an airplane need after the alternate?
  answer: 45
  distractors: [30, 60]
  unit: min
  rule: It needs 45 minutes at normal cruise.
  source: {doc: 14 CFR 91, locator: '91.167', keyTerms: [45 minutes]}
- id: 91-169-2000-feet-above-the
  categories: [airplane]
  kind: number
  prompt: At a destination with an instrument approach, what is the lowest forecast ceiling that lets an airplane file IFR without an alternate?
  answer: 2000
  distractors: [1000, 3000]
  unit: ft
  rule: At least 2,000 feet and 3 miles, from an hour before to an hour after arrival.
  source: {doc: 14 CFR 91, locator: '91.169', keyTerms: ['2,000 feet above the airport']}
- id: 91-169-ceiling-600-feet
  categories: [airplane]
  kind: number
  prompt: What is an airplane's standard alternate ceiling with a precision approach?
  answer: 600
  distractors: [400, 800]
  unit: ft
  rule: The standard is 600 feet and 2 miles.
  source: {doc: 14 CFR 91, locator: '91.169', keyTerms: [Ceiling 600 feet]}
- id: 91-169-ceiling-800-feet
  categories: [airplane]
  kind: number
  prompt: What is an airplane's standard alternate ceiling with a nonprecision approach?
  answer: 800
  distractors: [600, 1000]
  unit: ft
  rule: The standard is 800 feet and 2 miles.
  source: {doc: 14 CFR 91, locator: '91.169', keyTerms: [Ceiling 800 feet]}
- id: 91-119-1000-feet-above-the
  categories: [airplane]
  kind: number
  prompt: Over a town, how far above the highest nearby obstacle must an airplane be?
  answer: 1000
  distractors: [500, 2000]
  unit: ft
  rule: Stay 1,000 feet above anything within 2,000 feet of you.
  source: {doc: 14 CFR 91, locator: '91.119', keyTerms: ['1,000 feet above the highest obstacle']}
- id: 91-119-closer-than-500-feet
  categories: [airplane]
  kind: number
  prompt: Over open water, how far must an airplane stay from a boat?
  answer: 500
  distractors: [200, 1000]
  unit: ft
  rule: Keep 500 feet from any person, vessel, vehicle or structure.
  source: {doc: 14 CFR 91, locator: '91.119', keyTerms: [closer than 500 feet]}
- id: 91-119-open-air-assembly
  categories: [airplane]
  kind: legal
  prompt: You circle an outdoor concert at 700 feet AGL in an airplane.
  isLegal: false
  rule: An open-air crowd needs 1,000 feet above the highest obstacle.
  source: {doc: 14 CFR 91, locator: '91.119', keyTerms: [open air assembly]}
- id: 91-119-sparsely-populated
  categories: [airplane]
  kind: legal
  prompt: You fly an airplane at 300 feet over flat, landable desert, miles from any person or structure.
  isLegal: true
  rule: In sparse areas, the rule is 500 feet of distance and room for a safe emergency landing.
  source: {doc: 14 CFR 91, locator: '91.119', keyTerms: [sparsely populated]}
- id: 91-126-all-turns-to-the
  categories: [airplane]
  kind: legal
  prompt: At a Class G airport with no tower or right-traffic markings, you fly a right pattern to land an airplane.
  isLegal: false
  rule: Turns are to the left unless the airport indicates otherwise.
  source: {doc: 14 CFR 91, locator: '91.126', keyTerms: [all turns to the left]}
- id: 91-155-1-statute-mile
  categories: [airplane]
  kind: number
  prompt: What visibility does an airplane need by day in Class G at 800 feet AGL?
  answer: 1
  distractors: [3, 5]
  unit: SM
  rule: One mile, clear of clouds.
  source: {doc: 14 CFR 91, locator: '91.155', keyTerms: [1 statute mile]}
- id: 91-155-night
  categories: [airplane]
  kind: legal
  prompt: At night, you fly an airplane cross-country in Class G with 2 miles of visibility.
  isLegal: false
  rule: Away from the pattern, an airplane needs 3 miles at night.
  source: {doc: 14 CFR 91, locator: '91.155', keyTerms: [Night]}
- id: 91-155-within-1-2-mile
  categories: [airplane]
  kind: legal
  prompt: At night with 2 miles of visibility, you fly a Class G pattern within half a mile of the runway, clear of clouds.
  isLegal: true
  rule: That close to the runway, 1 mile is enough.
  source: {doc: 14 CFR 91, locator: '91.155', keyTerms: [within 1/2 mile of the runway]}
- id: 91-157-at-least-1-statute
  categories: [airplane]
  kind: number
  prompt: What visibility does an airplane need for special VFR?
  answer: 1
  distractors: [2, 3]
  unit: SM
  rule: An airplane needs 1 statute mile.
  source: {doc: 14 CFR 91, locator: '91.157', keyTerms: [at least 1 statute mile]}
- id: 91-157-between-sunrise-and-sunset
  categories: [airplane]
  kind: legal
  prompt: With no instrument rating, you fly an airplane special VFR at night.
  isLegal: false
  rule: At night, both pilot and airplane must be qualified for instrument flight.
  source: {doc: 14 CFR 91, locator: '91.157', keyTerms: [between sunrise and sunset]}
- id: 61-57-tailwheel
  categories: [airplane]
  kind: legal
  prompt: Your three landings last month were in a single-engine taildragger. By day, you take a passenger in a single-engine nosewheel airplane.
  isLegal: true
  rule: The category and class are the same. Only a tailwheel airplane has an extra condition.
  source: {doc: 14 CFR 61, locator: '61.57', keyTerms: [tailwheel]}
- id: 61-57-same-category-class-and-2
  categories: [airplane]
  kind: legal
  prompt: Current only in twins, you take a passenger in a single.
  isLegal: false
  rule: Single-engine and multiengine are different classes.
  source: {doc: 14 CFR 61, locator: '61.57', keyTerms: ['same category, class, and type']}
- id: 91-207-1-cumulative-hour
  categories: [airplane]
  kind: number
  prompt: After more than how much total use must an ELT battery be replaced or recharged?
  answer: 1
  distractors: [2, 5]
  unit: hr
  rule: After more than one cumulative hour.
  source: {doc: 14 CFR 91, locator: '91.207', keyTerms: [1 cumulative hour]}
- id: 91-207-50-percent
  categories: [airplane]
  kind: number
  prompt: After what share of its useful life must an ELT battery be replaced?
  answer: 50
  distractors: [25, 75]
  unit: percent
  rule: At half of its useful life.
  source: {doc: 14 CFR 91, locator: '91.207', keyTerms: [50 percent]}
