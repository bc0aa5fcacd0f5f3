- id: 107-1-air-carrier-operations
  categories: [drone]
  kind: legal
  prompt: An air carrier runs its air carrier drone operations under Part 107 alone.
  isLegal: false
  rule: Part 107 does not cover air carrier operations.
  source: {doc: 14 CFR 107, locator: '107.1', keyTerms: [Air carrier operations]}
- id: 107-3-less-than-55-pounds
  categories: [drone]
  kind: number
  prompt: A small drone must weigh less than what at takeoff?
  answer: 55
  distractors: [25, 50]
  unit: lb
  rule: It must be under 55 pounds, with everything on board.
  source: {doc: 14 CFR 107, locator: '107.3', keyTerms: [less than 55 pounds]}
- id: 107-3-less-than-55-pounds-2
  categories: [drone]
  kind: legal
  prompt: You fly a drone that weighs 54 pounds with its payload under Part 107.
  isLegal: true
  rule: A small drone weighs less than 55 pounds, with everything on board.
  source: {doc: 14 CFR 107, locator: '107.3', keyTerms: [less than 55 pounds]}
- id: 107-3-everything-that-is-on
  categories: [drone]
  kind: legal
  prompt: You fly a 48-pound drone with a 9-pound payload under Part 107.
  isLegal: false
  rule: The payload counts, and 57 pounds is too heavy.
  source: {doc: 14 CFR 107, locator: '107.3', keyTerms: [everything that is on board]}
- id: 107-3-on-takeoff
  categories: [drone]
  kind: legal
  prompt: You fly a 40-pound drone with a secure 10-pound camera under Part 107.
  isLegal: true
  rule: At 50 pounds in all, it is a small drone.
  source: {doc: 14 CFR 107, locator: '107.3', keyTerms: [on takeoff]}
- id: 107-7-physical-possession
  categories: [drone]
  kind: legal
  prompt: You fly a job with your remote pilot certificate at home.
  isLegal: false
  rule: Keep the certificate with you and within reach.
  source: {doc: 14 CFR 107, locator: '107.7', keyTerms: [physical possession]}
- id: 107-7-identification
  categories: [drone]
  kind: legal
  prompt: On a job, you carry your remote pilot certificate and driver's license in your jacket.
  isLegal: true
  rule: You need the certificate and identification, with you and within reach.
  source: {doc: 14 CFR 107, locator: '107.7', keyTerms: [identification]}
- id: 107-7-local-law-enforcement-officer
  categories: [drone]
  kind: legal
  prompt: A local police officer asks for your remote pilot certificate, and you refuse.
  isLegal: false
  rule: Show it to any federal, state or local officer who asks.
  source: {doc: 14 CFR 107, locator: '107.7', keyTerms: [local law enforcement officer]}
- id: 107-7-upon-a-request-from
  categories: [drone]
  kind: legal
  prompt: A curious neighbor demands to see your certificate, and you politely decline.
  isLegal: true
  rule: Only the FAA, NTSB, TSA and law enforcement may require it.
  source: {doc: 14 CFR 107, locator: '107.7', keyTerms: [upon a request from]}
- id: 107-7-transportation-security-administration
  categories: [drone]
  kind: legal
  prompt: You refuse to show your certificate to an authorized TSA representative.
  isLegal: false
  rule: The TSA is among those who may inspect it.
  source: {doc: 14 CFR 107, locator: '107.7', keyTerms: [Transportation Security Administration]}
- id: 107-7-any-test-or-inspection
  categories: [drone]
  kind: legal
  prompt: An FAA inspector asks to examine your drone, and you say no.
  isLegal: false
  rule: You must allow the FAA to test or inspect it.
  source: {doc: 14 CFR 107, locator: '107.7', keyTerms: [any test or inspection]}
- id: 107-7-any-document-record-or
  categories: [drone]
  kind: legal
  prompt: You decline to give the FAA a record that the rules require you to keep.
  isLegal: false
  rule: Required records must be made available on request.
  source: {doc: 14 CFR 107, locator: '107.7', keyTerms: ['any document, record, or report']}
- id: 107-9-no-later-than
  categories: [drone]
  kind: legal
  prompt: Your drone does $2,000 of damage to a roof. You report it to the FAA eight days later.
  isLegal: true
  rule: That is within the 10 days allowed.
  source: {doc: 14 CFR 107, locator: '107.9', keyTerms: [No later than]}
- id: 107-9-fair-market-value-of
  categories: [drone]
  kind: number
  prompt: Destroyed property needs no FAA report if it is worth no more than what?
  answer: 500
  distractors: [100, 250]
  unit: dollars
  rule: A total loss of $500 or less needs no report.
  source: {doc: 14 CFR 107, locator: '107.9', keyTerms: [fair market value of the property]}
- id: 107-9-10-calendar-days
  categories: [drone]
  kind: number
  prompt: How soon must you report a qualifying drone accident to the FAA?
  answer: 10
  distractors: [7, 30]
  unit: days
  rule: Report within 10 calendar days.
  source: {doc: 14 CFR 107, locator: '107.9', keyTerms: [10 calendar days]}
- id: 107-9-500
  categories: [drone]
  kind: number
  prompt: Damage to other property above what amount must be reported to the FAA?
  answer: 500
  distractors: [250, 1000]
  unit: dollars
  rule: Report when the repair or the loss exceeds $500.
  source: {doc: 14 CFR 107, locator: '107.9', keyTerms: [$500]}
- id: 107-9-other-than-the-small
  categories: [drone]
  kind: legal
  prompt: You destroy your $3,000 drone, harm nothing else, and file no FAA report.
  isLegal: true
  rule: Damage to the drone itself does not count.
  source: {doc: 14 CFR 107, locator: '107.9', keyTerms: [other than the small unmanned aircraft]}
- id: 107-9-any-loss-of-consciousness
  categories: [drone]
  kind: legal
  prompt: Your drone knocks someone out for a few seconds. You file no report.
  isLegal: false
  rule: Any loss of consciousness must be reported.
  source: {doc: 14 CFR 107, locator: '107.9', keyTerms: [any loss of consciousness]}
- id: 107-9-cost-of-repair
  categories: [drone]
  kind: legal
  prompt: Your drone breaks a window that costs $300 to fix. You file no FAA report.
  isLegal: true
  rule: Damage of $500 or less needs no report.
  source: {doc: 14 CFR 107, locator: '107.9', keyTerms: [cost of repair]}
- id: 107-9-materials-and-labor
  categories: [drone]
  kind: legal
  prompt: 'Your drone dents a new car: $300 in parts and $400 in labor. You file no report.'
  isLegal: false
  rule: Labor counts, so $700 must be reported.
  source: {doc: 14 CFR 107, locator: '107.9', keyTerms: [materials and labor]}
- id: 107-9-fair-market-value
  categories: [drone]
  kind: legal
  prompt: Your drone destroys a $200 ornament that would cost $600 to repair. You file no FAA report.
  isLegal: true
  rule: No report is needed when the total loss is worth $500 or less.
  source: {doc: 14 CFR 107, locator: '107.9', keyTerms: [fair market value]}
- id: 107-9-serious-injury
  categories: [drone]
  kind: legal
  prompt: A propeller scratches your observer's finger, which needs only a small bandage. You file no report.
  isLegal: true
  rule: An injury must be reported when it is serious or someone loses consciousness.
  source: {doc: 14 CFR 107, locator: '107.9', keyTerms: [Serious injury]}
- id: 107-12-direct-supervision
  categories: [drone]
  kind: legal
  prompt: An uncertificated friend flies while you, the remote PIC, stand by, ready to take over at once.
  isLegal: true
  rule: That is allowed under your direct supervision.
  source: {doc: 14 CFR 107, locator: '107.12', keyTerms: [direct supervision]}
- id: 107-12-immediately-take-direct-control
  categories: [drone]
  kind: legal
  prompt: Your uncertificated assistant flies the job while you supervise by phone.
  isLegal: false
  rule: You must be able to take control immediately.
  source: {doc: 14 CFR 107, locator: '107.12', keyTerms: [immediately take direct control]}
- id: 107-12-remote-pilot-certificate
  categories: [drone]
  kind: legal
  prompt: A private pilot with no remote certificate acts as remote PIC on a paid job.
  isLegal: false
  rule: A remote PIC needs a remote pilot certificate.
  source: {doc: 14 CFR 107, locator: '107.12', keyTerms: [remote pilot certificate]}
- id: 107-13-91-203-a-2
  categories: [drone]
  kind: legal
  prompt: You fly an unregistered drone on a Part 107 job.
  isLegal: false
  rule: A drone flown under Part 107 must be registered.
  source: {doc: 14 CFR 107, locator: '107.13', keyTerms: [91.203(a)(2)]}
- id: 107-19-must-be-designated
  categories: [drone]
  kind: legal
  prompt: In mid-flight, you hand the role of remote PIC to another current remote pilot, who accepts it.
  isLegal: true
  rule: The remote PIC may be designated before or during the flight.
  source: {doc: 14 CFR 107, locator: '107.19', keyTerms: [must be designated]}
- id: 107-19-final-authority
  categories: [drone]
  kind: legal
  prompt: The client orders you to launch. You judge it unsafe and refuse.
  isLegal: true
  rule: The remote PIC has the final say.
  source: {doc: 14 CFR 107, locator: '107.19', keyTerms: [final authority]}
- id: 107-19-loss-of-control
  categories: [drone]
  kind: legal
  prompt: You fly where a lost link would send the drone into a busy playground.
  isLegal: false
  rule: A loss of control must pose no undue hazard.
  source: {doc: 14 CFR 107, locator: '107.19', keyTerms: [loss of control]}
- id: 107-19-ability-to-direct
  categories: [drone]
  kind: legal
  prompt: You watch your drone fly an automated route that you can interrupt or redirect at any time.
  isLegal: true
  rule: Automated flight is allowed while the remote PIC is able to direct the drone.
  source: {doc: 14 CFR 107, locator: '107.19', keyTerms: [ability to direct]}
- id: 107-57-up-to-1-year
  categories: [drone]
  kind: number
  prompt: For up to how long after a drug conviction can a remote pilot application be denied?
  answer: 1
  distractors: [2, 5]
  unit: yr
  rule: For up to a year after the final conviction.
  source: {doc: 14 CFR 107, locator: '107.57', keyTerms: [up to 1 year]}
- id: 107-59-date-of-that-refusal
  categories: [drone]
  kind: number
  prompt: For up to how long after refusing an alcohol test can your application be denied?
  answer: 1
  distractors: [3, 5]
  unit: yr
  rule: For up to a year, and a certificate can be suspended or revoked.
  source: {doc: 14 CFR 107, locator: '107.59', keyTerms: [date of that refusal]}
- id: 107-61-16-years-of-age
  categories: [drone]
  kind: number
  prompt: How old must you be for a remote pilot certificate?
  answer: 16
  distractors: [14, 18]
  unit: years
  rule: You must be at least 16.
  source: {doc: 14 CFR 107, locator: '107.61', keyTerms: [16 years of age]}
- id: 107-61-flight-review-requirements
  categories: [drone]
  kind: legal
  prompt: A private pilot with a current flight review earns a remote certificate by training, with no knowledge test.
  isLegal: true
  rule: Current Part 61 pilots may take the training instead.
  source: {doc: 14 CFR 107, locator: '107.61', keyTerms: [flight review requirements]}
- id: 107-61-other-than-a-student
  categories: [drone]
  kind: legal
  prompt: A student pilot skips the knowledge test and applies with the training course alone.
  isLegal: false
  rule: The training route is not open to student pilots.
  source: {doc: 14 CFR 107, locator: '107.61', keyTerms: [other than a student pilot]}
- id: 107-61-61-56
  categories: [drone]
  kind: legal
  prompt: A private pilot whose flight review lapsed years ago applies with the training course alone.
  isLegal: false
  rule: The training route needs a current flight review.
  source: {doc: 14 CFR 107, locator: '107.61', keyTerms: ['61.56']}
- id: 107-61-physical-or-mental-condition
  categories: [drone]
  kind: legal
  prompt: You are healthy and fly Part 107 jobs without an FAA medical certificate.
  isLegal: true
  rule: Eligibility needs no medical certificate, only no known unsafe condition.
  source: {doc: 14 CFR 107, locator: '107.61', keyTerms: [physical or mental condition]}
- id: 107-64-120-calendar-days
  categories: [drone]
  kind: number
  prompt: For up to how long is a temporary remote pilot certificate good?
  answer: 120
  distractors: [60, 90]
  unit: days
  rule: It lasts up to 120 calendar days.
  source: {doc: 14 CFR 107, locator: '107.64', keyTerms: [120 calendar days]}
- id: 107-64-denied-or-revoked
  categories: [drone]
  kind: legal
  prompt: The FAA notifies you that your application is denied. You keep flying on the temporary certificate.
  isLegal: false
  rule: The temporary certificate ends when that notice arrives.
  source: {doc: 14 CFR 107, locator: '107.64', keyTerms: [denied or revoked]}
- id: 107-65-previous-24-calendar-months
  categories: [drone]
  kind: legal
  prompt: You passed the knowledge test 18 months ago, have had no training since, and fly as remote PIC.
  isLegal: true
  rule: The test counts for 24 calendar months.
  source: {doc: 14 CFR 107, locator: '107.65', keyTerms: [previous 24 calendar months]}
- id: 107-65-24-calendar-months
  categories: [drone]
  kind: number
  prompt: How often must a remote pilot renew aeronautical knowledge?
  answer: 24
  distractors: [12, 36]
  unit: months
  rule: You need a test or training within the last 24 calendar months.
  source: {doc: 14 CFR 107, locator: '107.65', keyTerms: [24 calendar months]}
- id: 107-65-recurrent-training
  categories: [drone]
  kind: legal
  prompt: You passed the test on March 3 two years ago and have had no training since. On March 28, you fly as remote PIC.
  isLegal: true
  rule: The test counts through the end of the 24th calendar month.
  source: {doc: 14 CFR 107, locator: '107.65', keyTerms: [recurrent training]}
- id: 107-65-completed-recurrent-training
  categories: [drone]
  kind: legal
  prompt: You passed the test five years ago and did recurrent training last year. You fly as remote PIC.
  isLegal: true
  rule: Recurrent training keeps you current without a new test.
  source: {doc: 14 CFR 107, locator: '107.65', keyTerms: [Completed recurrent training]}
- id: 107-67-photograph
  categories: [drone]
  kind: legal
  prompt: You sit the knowledge test with a valid driver's license that shows your photo, signature, birth date and current address.
  isLegal: true
  rule: Those are the four things that the identification must show.
  source: {doc: 14 CFR 107, locator: '107.67', keyTerms: [Photograph]}
- id: 107-69-for-1-year
  categories: [drone]
  kind: number
  prompt: For how long does cheating on the knowledge test bar you from applying?
  answer: 1
  distractors: [2, 5]
  unit: yr
  rule: You are barred for a year.
  source: {doc: 14 CFR 107, locator: '107.69', keyTerms: [for 1 year]}
- id: 107-69-copy-or-intentionally-remove
  categories: [drone]
  kind: legal
  prompt: You copy down knowledge test questions to share with a friend.
  isLegal: false
  rule: Copying or passing on any part of the test is banned.
  source: {doc: 14 CFR 107, locator: '107.69', keyTerms: [Copy or intentionally remove]}
- id: 107-71-may-not-reapply
  categories: [drone]
  kind: legal
  prompt: You fail the knowledge test and reapply three weeks later.
  isLegal: true
  rule: The wait is 14 calendar days.
  source: {doc: 14 CFR 107, locator: '107.71', keyTerms: [may not reapply]}
- id: 107-71-14-calendar-days
  categories: [drone]
  kind: number
  prompt: After failing the knowledge test, how long must you wait to reapply?
  answer: 14
  distractors: [7, 30]
  unit: days
  rule: Wait 14 calendar days.
  source: {doc: 14 CFR 107, locator: '107.71', keyTerms: [14 calendar days]}
- id: 107-77-permanent-mailing-address
  categories: [drone]
  kind: legal
  prompt: You moved two weeks ago and fly a job before telling the FAA.
  isLegal: true
  rule: You have 30 days.
  source: {doc: 14 CFR 107, locator: '107.77', keyTerms: [permanent mailing address]}
- id: 107-77-30-days
  categories: [drone]
  kind: number
  prompt: After moving, how long may you keep flying drones without telling the FAA?
  answer: 30
  distractors: [10, 60]
  unit: days
  rule: After 30 days you must have reported the new address.
  source: {doc: 14 CFR 107, locator: '107.77', keyTerms: [30 days]}
- id: 107-77-web-site-portal
  categories: [drone]
  kind: legal
  prompt: You report your new address on the FAA's website instead of by letter.
  isLegal: true
  rule: Either method is accepted.
  source: {doc: 14 CFR 107, locator: '107.77', keyTerms: [Web site portal]}
