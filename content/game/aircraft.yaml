- id: 91-203-airworthiness-certificate
  categories: [airplane, helicopter]
  kind: legal
  prompt: You fly with the airworthiness certificate locked in the office safe.
  isLegal: false
  rule: It must be in the aircraft.
  source: {doc: 14 CFR 91, locator: '91.203', keyTerms: [airworthiness certificate]}
- id: 91-203-registration-certificate
  categories: [airplane, helicopter]
  kind: legal
  prompt: You bought an aircraft last week and fly it within the United States, with the second copy of your registration application on board.
  isLegal: true
  rule: Within the United States, that copy stands in for the registration certificate.
  source: {doc: 14 CFR 91, locator: '91.203', keyTerms: [registration certificate]}
- id: 91-205-fuel-gauge
  categories: [airplane, helicopter]
  kind: legal
  prompt: One fuel gauge is dead, so you dip the tank and fly.
  isLegal: false
  rule: Each tank needs a working gauge, even for day VFR.
  source: {doc: 14 CFR 91, locator: '91.205', keyTerms: [Fuel gauge]}
- id: 91-205-magnetic-direction-indicator
  categories: [airplane, helicopter]
  kind: legal
  prompt: The only compass is broken. You fly day VFR by your tablet.
  isLegal: false
  rule: A magnetic direction indicator is required.
  source: {doc: 14 CFR 91, locator: '91.205', keyTerms: [Magnetic direction indicator]}
- id: 91-205-operated-for-hire
  categories: [airplane, helicopter]
  kind: legal
  prompt: You fly privately at night in an aircraft that has no landing light and whose manual requires none.
  isLegal: true
  rule: This rule requires a landing light only when flying for hire.
  source: {doc: 14 CFR 91, locator: '91.205', keyTerms: [operated for hire]}
- id: 91-205-visual-flight-rules-day
  categories: [airplane, helicopter]
  kind: legal
  prompt: You fly day VFR in an aircraft built without an attitude indicator.
  isLegal: true
  rule: It is not on the day VFR list.
  source: {doc: 14 CFR 91, locator: '91.205', keyTerms: [Visual-flight rules (day)]}
- id: 91-205-tachometer
  categories: [airplane, helicopter]
  kind: legal
  prompt: The engine's tachometer has failed. You fly day VFR by ear.
  isLegal: false
  rule: Each engine needs a working tachometer.
  source: {doc: 14 CFR 91, locator: '91.205', keyTerms: [Tachometer]}
- id: 91-205-2-years-of-age
  categories: [airplane, helicopter]
  kind: number
  prompt: From what age must each occupant have a safety belt of their own?
  answer: 2
  distractors: [3, 5]
  unit: years
  rule: A belt is required for everyone aged 2 or older.
  source: {doc: 14 CFR 91, locator: '91.205', keyTerms: [2 years of age]}
- id: 91-209-sunset-to-sunrise
  categories: [airplane, helicopter]
  kind: legal
  prompt: Outside Alaska, you land ten minutes before sunset with the position lights off.
  isLegal: true
  rule: Position lights are required from sunset to sunrise.
  source: {doc: 14 CFR 91, locator: '91.209', keyTerms: [sunset to sunrise]}
- id: 91-209-interest-of-safety
  categories: [airplane, helicopter]
  kind: legal
  prompt: You turn off the strobes because their glare in haze is disorienting.
  isLegal: true
  rule: The pilot in command may turn anticollision lights off for safety.
  source: {doc: 14 CFR 91, locator: '91.209', keyTerms: [interest of safety]}
- id: 91-213-placarded
  categories: [airplane, helicopter]
  kind: legal
  prompt: A nonessential instrument has failed. You fly on for weeks without deactivating or labeling it.
  isLegal: false
  rule: It must be removed or deactivated, and placarded.
  source: {doc: 14 CFR 91, locator: '91.213', keyTerms: [placarded]}
- id: 91-213-deactivated-and-placarded
  categories: [airplane, helicopter]
  kind: legal
  prompt: In a small piston aircraft with no MEL, a cabin light that nothing requires is deactivated and placarded. You judge it safe and fly.
  isLegal: true
  rule: That is the procedure for equipment that is not required.
  source: {doc: 14 CFR 91, locator: '91.213', keyTerms: [Deactivated and placarded]}
- id: 91-409-preceding-12-calendar-months
  categories: [airplane, helicopter]
  kind: legal
  prompt: The annual was signed on March 3 last year. You fly on March 28 this year.
  isLegal: true
  rule: It lasts through the end of the 12th calendar month.
  source: {doc: 14 CFR 91, locator: '91.409', keyTerms: [preceding 12 calendar months]}
- id: 91-409-12-calendar-months
  categories: [airplane, helicopter]
  kind: number
  prompt: For how many calendar months is an annual inspection good?
  answer: 12
  distractors: [6, 24]
  unit: months
  rule: An annual lasts 12 calendar months.
  source: {doc: 14 CFR 91, locator: '91.409', keyTerms: [12 calendar months]}
- id: 91-409-not-more-than-10
  categories: [airplane, helicopter]
  kind: number
  prompt: By how much may you overfly a 100-hour inspection to reach the shop?
  answer: 10
  distractors: [5, 25]
  unit: hr
  rule: Up to 10 hours, which count toward the next 100.
  source: {doc: 14 CFR 91, locator: '91.409', keyTerms: [not more than 10 hours]}
- id: 91-409-for-hire
  categories: [airplane, helicopter]
  kind: legal
  prompt: You fly your own aircraft for fun, 150 hours after its annual six months ago.
  isLegal: true
  rule: The 100-hour inspection applies to carrying people or instructing for hire.
  source: {doc: 14 CFR 91, locator: '91.409', keyTerms: [for hire]}
- id: 91-409-substituted
  categories: [airplane, helicopter]
  kind: legal
  prompt: The annual has lapsed. Last week's inspection was signed off only as a 100-hour, and you fly.
  isLegal: false
  rule: A 100-hour inspection does not replace the annual.
  source: {doc: 14 CFR 91, locator: '91.409', keyTerms: [substituted]}
- id: 91-409-annual-or-100-hour
  categories: [airplane, helicopter]
  kind: legal
  prompt: A school counts last week's annual as its 100-hour inspection.
  isLegal: true
  rule: An annual satisfies the 100-hour rule.
  source: {doc: 14 CFR 91, locator: '91.409', keyTerms: [annual or 100-hour inspection]}
- id: 91-411-static-pressure-system
  categories: [airplane, helicopter]
  kind: number
  prompt: For IFR, how often must the altimeter and static system be tested?
  answer: 24
  distractors: [12, 36]
  unit: months
  rule: Every 24 calendar months.
  source: {doc: 14 CFR 91, locator: '91.411', keyTerms: [static pressure system]}
- id: 91-413-24-calendar-months
  categories: [airplane, helicopter]
  kind: number
  prompt: How often must a transponder be tested?
  answer: 24
  distractors: [12, 36]
  unit: months
  rule: It may be used only within 24 calendar months of its test.
  source: {doc: 14 CFR 91, locator: '91.413', keyTerms: [24 calendar months]}
- id: 830-5-in-flight-fire
  categories: [airplane, helicopter]
  kind: legal
  prompt: You put out a small fire in flight, land safely and tell nobody.
  isLegal: false
  rule: A fire in flight needs immediate notice to the NTSB.
  source: {doc: 49 CFR 830, locator: '830.5', keyTerms: [In-flight fire]}
- id: 830-5-flight-control-system-malfunction
  categories: [airplane, helicopter]
  kind: legal
  prompt: A flight control jams, then frees. You have it fixed and notify no agency.
  isLegal: false
  rule: A flight control malfunction needs immediate notice to the NTSB.
  source: {doc: 49 CFR 830, locator: '830.5', keyTerms: [Flight control system malfunction]}
- id: 830-2-dented-skin
  categories: [airplane, helicopter]
  kind: legal
  prompt: You dent the skin while taxiing. Nobody is hurt, nothing else is damaged, and you do not call the NTSB.
  isLegal: true
  rule: Dented skin is not substantial damage, so it is not an accident.
  source: {doc: 49 CFR 830, locator: '830.2', keyTerms: [dented skin]}
- id: 830-15-after-7-days
  categories: [airplane, helicopter]
  kind: number
  prompt: After how many days is a report due on an overdue aircraft that is still missing?
  answer: 7
  distractors: [3, 10]
  unit: days
  rule: The operator files after 7 days.
  source: {doc: 49 CFR 830, locator: '830.15', keyTerms: [after 7 days]}
