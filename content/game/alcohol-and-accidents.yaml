- id: 91-17-8-hours
  categories: [airplane, helicopter, drone]
  kind: number
  prompt: What is the least time between a drink and acting as a crewmember?
  answer: 8
  distractors: [12, 24]
  unit: hr
  rule: Wait at least 8 hours, and longer if you are still affected.
  source: {doc: 14 CFR 91, locator: '91.17', keyTerms: [8 hours]}
- id: 91-17-0-04-or-greater
  categories: [airplane, helicopter, drone]
  kind: number
  prompt: At what blood alcohol level are you barred from flying?
  answer: 0.04
  distractors: [0.02, 0.08]
  unit: g/dL
  rule: You may not fly at 0.04 or more.
  source: {doc: 14 CFR 91, locator: '91.17', keyTerms: [0.04 or greater]}
- id: 91-17-under-the-influence
  categories: [airplane, helicopter, drone]
  kind: legal
  prompt: Your last drink was ten hours ago. Still a little drunk, you fly.
  isLegal: false
  rule: Eight hours is not enough while you remain under the influence.
  source: {doc: 14 CFR 91, locator: '91.17', keyTerms: [under the influence]}
- id: 91-17-any-alcoholic-beverage
  categories: [airplane, helicopter, drone]
  kind: legal
  prompt: You fly five hours after one small beer, feeling fine.
  isLegal: false
  rule: Any drink starts the 8-hour clock.
  source: {doc: 14 CFR 91, locator: '91.17', keyTerms: [any alcoholic beverage]}
- id: 91-17-within-8-hours
  categories: [airplane, helicopter, drone]
  kind: legal
  prompt: You fly 20 hours after one glass of wine, with no alcohol left and no effects.
  isLegal: true
  rule: You are past 8 hours, under 0.04 and unaffected.
  source: {doc: 14 CFR 91, locator: '91.17', keyTerms: [Within 8 hours]}
- id: 91-17-any-drug-that-affects
  categories: [airplane, helicopter, drone]
  kind: legal
  prompt: You fly while drowsy from an over-the-counter allergy pill.
  isLegal: false
  rule: Any drug that affects you contrary to safety grounds you.
  source: {doc: 14 CFR 91, locator: '91.17', keyTerms: [any drug that affects]}
- id: 91-17-law-enforcement-officer
  categories: [airplane, helicopter, drone]
  kind: legal
  prompt: After a flight, you refuse an authorized police officer's alcohol test for suspected drunk flying.
  isLegal: false
  rule: A crewmember must take the test.
  source: {doc: 14 CFR 91, locator: '91.17', keyTerms: [law enforcement officer]}
- id: 91-19-narcotic-drugs
  categories: [airplane, helicopter, drone]
  kind: legal
  prompt: You knowingly carry cocaine on board for a friend.
  isLegal: false
  rule: Knowingly carrying illegal drugs in an aircraft is banned.
  source: {doc: 14 CFR 91, locator: '91.19', keyTerms: [narcotic drugs]}
- id: 830-2-more-than-48-hours
  categories: [airplane, helicopter, drone]
  kind: number
  prompt: For the NTSB, a hospital stay longer than what makes an injury serious?
  answer: 48
  distractors: [24, 72]
  unit: hr
  rule: More than 48 hours, starting within 7 days of the injury.
  source: {doc: 49 CFR 830, locator: '830.2', keyTerms: [more than 48 hours]}
- id: 830-2-within-30-days
  categories: [airplane, helicopter, drone]
  kind: number
  prompt: For the NTSB, an injury is fatal if death follows within how long?
  answer: 30
  distractors: [7, 90]
  unit: days
  rule: A death within 30 days counts as a fatal injury.
  source: {doc: 49 CFR 830, locator: '830.2', keyTerms: [within 30 days]}
- id: 830-2-5-percent
  categories: [airplane, helicopter, drone]
  kind: number
  prompt: Any burn is a serious injury when it covers more than how much of the body?
  answer: 5
  distractors: [10, 20]
  unit: percent
  rule: More than 5 percent, or any second- or third-degree burn.
  source: {doc: 49 CFR 830, locator: '830.2', keyTerms: [5 percent]}
- id: 830-5-immediately
  categories: [airplane, helicopter, drone]
  kind: legal
  prompt: Your aircraft seriously injures someone. You wait a week to tell the NTSB.
  isLegal: false
  rule: An accident must be reported to the NTSB immediately.
  source: {doc: 49 CFR 830, locator: '830.5', keyTerms: [immediately]}
- id: 830-5-25000
  categories: [airplane, helicopter, drone]
  kind: number
  prompt: Damage to other property above what amount needs immediate notice to the NTSB?
  answer: 25000
  distractors: [500, 10000]
  unit: dollars
  rule: The NTSB's threshold is $25,000.
  source: {doc: 49 CFR 830, locator: '830.5', keyTerms: ['$25,000']}
- id: 830-10-protect-the-public
  categories: [airplane, helicopter, drone]
  kind: legal
  prompt: After an accident, you move wreckage off a road to keep drivers from being hurt.
  isLegal: true
  rule: Wreckage may be moved to free people, protect it or protect the public.
  source: {doc: 49 CFR 830, locator: '830.10', keyTerms: [protect the public]}
- id: 830-10-may-not-be-disturbed
  categories: [airplane, helicopter, drone]
  kind: legal
  prompt: After a reportable accident, you take the wreckage home to start repairs before the NTSB releases it.
  isLegal: false
  rule: Preserve the wreckage until the NTSB takes or releases it.
  source: {doc: 49 CFR 830, locator: '830.10', keyTerms: [may not be disturbed]}
- id: 830-15-within-10-days
  categories: [airplane, helicopter, drone]
  kind: number
  prompt: How soon is the written accident report due at the NTSB?
  answer: 10
  distractors: [7, 30]
  unit: days
  rule: File it within 10 days of the accident.
  source: {doc: 49 CFR 830, locator: '830.15', keyTerms: [within 10 days]}
