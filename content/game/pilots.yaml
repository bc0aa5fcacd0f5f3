- id: 61-3-photo-identification
  categories: [airplane, helicopter]
  kind: legal
  prompt: You fly with your pilot certificate and photo ID in a bag on the seat beside you.
  isLegal: true
  rule: They may be on you or readily accessible in the aircraft.
  source: {doc: 14 CFR 61, locator: '61.3', keyTerms: [photo identification]}
- id: 61-15-60-days
  categories: [airplane, helicopter]
  kind: number
  prompt: How soon must you report a drunk-driving conviction to the FAA?
  answer: 60
  distractors: [30, 90]
  unit: days
  rule: A motor vehicle action needs a written report within 60 days.
  source: {doc: 14 CFR 61, locator: '61.15', keyTerms: [60 days]}
- id: 61-23-60th-month
  categories: [airplane, helicopter]
  kind: number
  prompt: You were 30 at your medical exam. For how many calendar months does it cover private flying?
  answer: 60
  distractors: [24, 36]
  unit: months
  rule: Under 40 at the exam, private privileges last through the 60th month after it.
  source: {doc: 14 CFR 61, locator: '61.23', keyTerms: [60th month]}
- id: 61-23-24th-month
  categories: [airplane, helicopter]
  kind: number
  prompt: You were 45 at your medical exam. For how many calendar months does it cover private flying?
  answer: 24
  distractors: [12, 60]
  unit: months
  rule: At 40 or older, private privileges last through the 24th month after the exam.
  source: {doc: 14 CFR 61, locator: '61.23', keyTerms: [24th month]}
- id: 61-23-12th-month
  categories: [airplane, helicopter]
  kind: number
  prompt: For how many calendar months does a second-class medical cover commercial flying?
  answer: 12
  distractors: [6, 24]
  unit: months
  rule: Commercial privileges last through the 12th month after the exam.
  source: {doc: 14 CFR 61, locator: '61.23', keyTerms: [12th month]}
- id: 61-23-first-class-medical-certificate
  categories: [airplane, helicopter]
  kind: legal
  prompt: At 28, you fly privately on a first-class medical issued three years ago.
  isLegal: true
  rule: Under 40, it still covers private privileges for 60 calendar months.
  source: {doc: 14 CFR 61, locator: '61.23', keyTerms: [first-class medical certificate]}
- id: 61-53-has-reason-to-know
  categories: [airplane, helicopter]
  kind: legal
  prompt: Your medical is in date, so you fly despite a new condition that you know would disqualify you.
  isLegal: false
  rule: A known disqualifying condition grounds you, whatever the certificate's date.
  source: {doc: 14 CFR 61, locator: '61.53', keyTerms: [has reason to know]}
- id: 61-56-pilot-proficiency-program
  categories: [airplane, helicopter]
  kind: legal
  prompt: You completed a phase of an FAA-sponsored proficiency program last month and fly as PIC with no separate flight review.
  isLegal: true
  rule: A completed phase replaces the review.
  source: {doc: 14 CFR 61, locator: '61.56', keyTerms: [pilot proficiency program]}
- id: 61-56-24th-calendar-month
  categories: [airplane, helicopter]
  kind: number
  prompt: For how many calendar months is a flight review good?
  answer: 24
  distractors: [12, 36]
  unit: months
  rule: You need a review within the 24 calendar months before the month of the flight.
  source: {doc: 14 CFR 61, locator: '61.56', keyTerms: [24th calendar month]}
- id: 61-56-1-hour-of-ground
  categories: [airplane, helicopter]
  kind: number
  prompt: What is the least ground training in a flight review?
  answer: 1
  distractors: [2, 3]
  unit: hr
  rule: A review takes at least an hour on the ground and an hour in flight.
  source: {doc: 14 CFR 61, locator: '61.56', keyTerms: [1 hour of ground training]}
- id: 61-56-practical-test
  categories: [airplane, helicopter]
  kind: legal
  prompt: Your last flight review was three years ago, but you passed a checkride for a new rating last spring. You fly as PIC.
  isLegal: true
  rule: Passing a practical test for a certificate or rating replaces the review.
  source: {doc: 14 CFR 61, locator: '61.56', keyTerms: [practical test]}
- id: 61-56-act-as-pilot-in
  categories: [airplane, helicopter]
  kind: legal
  prompt: Your flight review ran out last month. You, a private pilot, fly solo to stay sharp.
  isLegal: false
  rule: Without a current review you may not be pilot in command, even alone.
  source: {doc: 14 CFR 61, locator: '61.56', keyTerms: [act as pilot in command]}
- id: 61-57-preceding-90-days
  categories: [airplane, helicopter]
  kind: legal
  prompt: Your last three takeoffs and full-stop landings were 80 days ago, in the same aircraft. You fly a friend at noon.
  isLegal: true
  rule: By day, three takeoffs and landings within 90 days are enough.
  source: {doc: 14 CFR 61, locator: '61.57', keyTerms: [preceding 90 days]}
- id: 61-57-preceding-90-days-2
  categories: [airplane, helicopter]
  kind: number
  prompt: To carry passengers, your three takeoffs and landings must be within how many days?
  answer: 90
  distractors: [60, 120]
  unit: days
  rule: Passenger currency looks back 90 days.
  source: {doc: 14 CFR 61, locator: '61.57', keyTerms: [preceding 90 days]}
- id: 61-57-three-takeoffs-and-three
  categories: [airplane, helicopter]
  kind: number
  prompt: How many recent landings do you need to carry a passenger?
  answer: 3
  distractors: [1, 5]
  unit: landings
  rule: You need three takeoffs and three landings as the only one on the controls.
  source: {doc: 14 CFR 61, locator: '61.57', keyTerms: [three takeoffs and three landings]}
- id: 61-57-no-persons-or-property
  categories: [airplane, helicopter]
  kind: legal
  prompt: You have not flown in four months. With a current review and medical, you fly solo by day to do three landings.
  isLegal: true
  rule: The 90-day rule limits carrying people. You may regain currency alone.
  source: {doc: 14 CFR 61, locator: '61.57', keyTerms: [no persons or property]}
- id: 61-57-same-category-class-and
  categories: [airplane, helicopter]
  kind: legal
  prompt: Your only recent landings were in a glider. You take a friend up in your powered aircraft.
  isLegal: false
  rule: The landings must be in the same category and class.
  source: {doc: 14 CFR 61, locator: '61.57', keyTerms: ['same category, class, and type']}
- id: 61-57-1-hour-after-sunset
  categories: [airplane, helicopter]
  kind: legal
  prompt: You fly a friend two hours after sunset. All your recent landings were by day.
  isLegal: false
  rule: From an hour after sunset, passengers require three recent full-stop landings at night.
  source: {doc: 14 CFR 61, locator: '61.57', keyTerms: [1 hour after sunset]}
- id: 61-57-1-hour-after-sunset-2
  categories: [airplane, helicopter]
  kind: legal
  prompt: Current by day only, you land with a passenger 40 minutes after sunset, lights on.
  isLegal: true
  rule: Night passenger currency starts to apply an hour after sunset.
  source: {doc: 14 CFR 61, locator: '61.57', keyTerms: [1 hour after sunset]}
- id: 61-57-six-instrument-approaches
  categories: [airplane, helicopter]
  kind: number
  prompt: How many approaches in six calendar months keep you instrument current?
  answer: 6
  distractors: [3, 12]
  unit: approaches
  rule: You need six approaches, plus holding and course tracking.
  source: {doc: 14 CFR 61, locator: '61.57', keyTerms: [Six instrument approaches]}
- id: 61-60-30-days
  categories: [airplane, helicopter]
  kind: number
  prompt: After moving, how long may you keep flying without giving the FAA your new address?
  answer: 30
  distractors: [10, 60]
  unit: days
  rule: After 30 days you may not use the certificate until you have notified the FAA.
  source: {doc: 14 CFR 61, locator: '61.60', keyTerms: [30 days]}
- id: 61-83-16-years-of-age
  categories: [airplane, helicopter]
  kind: number
  prompt: How old must you be for a student pilot certificate in powered aircraft?
  answer: 16
  distractors: [14, 17]
  unit: years
  rule: The minimum is 16, except for gliders and balloons.
  source: {doc: 14 CFR 61, locator: '61.83', keyTerms: [16 years of age]}
- id: 61-103-17-years-of-age
  categories: [airplane, helicopter]
  kind: number
  prompt: How old must you be for a private certificate in powered aircraft?
  answer: 17
  distractors: [16, 18]
  unit: years
  rule: The minimum is 17, except for gliders and balloons.
  source: {doc: 14 CFR 61, locator: '61.103', keyTerms: [17 years of age]}
- id: 61-123-18-years-of-age
  categories: [airplane, helicopter]
  kind: number
  prompt: How old must you be for a commercial pilot certificate?
  answer: 18
  distractors: [17, 21]
  unit: years
  rule: A commercial pilot must be 18 or older.
  source: {doc: 14 CFR 61, locator: '61.123', keyTerms: [18 years of age]}
- id: 61-89-carrying-a-passenger
  categories: [airplane, helicopter]
  kind: legal
  prompt: A student pilot flies as PIC with her brother along for the ride.
  isLegal: false
  rule: A student may not be pilot in command with a passenger.
  source: {doc: 14 CFR 61, locator: '61.89', keyTerms: [carrying a passenger]}
- id: 61-89-furtherance-of-a-business
  categories: [airplane, helicopter]
  kind: legal
  prompt: A student pilot flies solo to a sales meeting.
  isLegal: false
  rule: A student may not fly to further a business.
  source: {doc: 14 CFR 61, locator: '61.89', keyTerms: [furtherance of a business]}
- id: 61-89-3-statute-miles
  categories: [airplane, helicopter]
  kind: number
  prompt: What is the least visibility for a student's daytime solo?
  answer: 3
  distractors: [1, 5]
  unit: SM
  rule: A student needs 3 miles by day.
  source: {doc: 14 CFR 61, locator: '61.89', keyTerms: [3 statute miles]}
- id: 61-89-5-statute-miles
  categories: [airplane, helicopter]
  kind: number
  prompt: What is the least visibility for a student's night solo?
  answer: 5
  distractors: [3, 10]
  unit: SM
  rule: A student needs 5 miles at night.
  source: {doc: 14 CFR 61, locator: '61.89', keyTerms: [5 statute miles]}
- id: 61-89-visual-reference-to-the
  categories: [airplane, helicopter]
  kind: legal
  prompt: A student flies solo in Class E, 2,000 feet above a few small clouds, with 10 miles of visibility and the ground in plain view.
  isLegal: true
  rule: The student can still fly by visual reference to the surface.
  source: {doc: 14 CFR 61, locator: '61.89', keyTerms: [visual reference to the surface]}
- id: 61-89-limitations-placed
  categories: [airplane, helicopter]
  kind: legal
  prompt: Your solo endorsement's only wind limit is 8 knots of crosswind. You solo in 12 knots straight down the runway.
  isLegal: true
  rule: Logbook limits are binding, and this wind has no crosswind component.
  source: {doc: 14 CFR 61, locator: '61.89', keyTerms: [limitations placed]}
- id: 61-113-pro-rata-share
  categories: [airplane, helicopter]
  kind: legal
  prompt: A private pilot and a friend fly to a game together and split the fuel and rental evenly.
  isLegal: true
  rule: You may share these costs if you pay at least your equal part.
  source: {doc: 14 CFR 61, locator: '61.113', keyTerms: [pro rata share]}
- id: 61-113-pro-rata-share-2
  categories: [airplane, helicopter]
  kind: legal
  prompt: A private pilot's three passengers pay for all of the fuel and rental.
  isLegal: false
  rule: A private pilot must pay at least an equal share.
  source: {doc: 14 CFR 61, locator: '61.113', keyTerms: [pro rata share]}
- id: 61-113-compensation-or-hire
  categories: [airplane, helicopter]
  kind: legal
  prompt: A private pilot is paid to fly a shop's parcels to the next town.
  isLegal: false
  rule: A private pilot may not carry property for pay.
  source: {doc: 14 CFR 61, locator: '61.113', keyTerms: [compensation or hire]}
- id: 61-113-only-incidental
  categories: [airplane, helicopter]
  kind: legal
  prompt: A private pilot flies herself, alone, to a work meeting, and her employer covers the cost.
  isLegal: true
  rule: That is allowed when flying is incidental to the job and nobody and nothing is carried for pay.
  source: {doc: 14 CFR 61, locator: '61.113', keyTerms: [only incidental]}
- id: 61-113-200-hours
  categories: [airplane, helicopter]
  kind: number
  prompt: How much logged time does a private pilot in aircraft sales need to demonstrate one to a buyer?
  answer: 200
  distractors: [100, 500]
  unit: hr
  rule: A salesperson needs 200 logged hours.
  source: {doc: 14 CFR 61, locator: '61.113', keyTerms: [200 hours]}
