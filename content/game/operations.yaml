- id: 91-3-may-deviate-from-any
  categories: [airplane, helicopter]
  kind: legal
  prompt: With an engine fire, you enter Class B without a clearance to reach the nearest runway.
  isLegal: true
  rule: In an emergency you may depart from a rule as far as needed.
  source: {doc: 14 CFR 91, locator: '91.3', keyTerms: [may deviate from any rule]}
- id: 91-3-upon-the-request
  categories: [airplane, helicopter]
  kind: legal
  prompt: You broke a rule to handle an emergency. Nobody asks for a report, so you send none.
  isLegal: true
  rule: The written report is due only if the FAA asks.
  source: {doc: 14 CFR 91, locator: '91.3', keyTerms: [upon the request]}
- id: 91-7-discontinue-the-flight
  categories: [airplane, helicopter]
  kind: legal
  prompt: A structural crack appears in flight. You pass several airports to finish the trip.
  isLegal: false
  rule: You must end the flight when the aircraft becomes unairworthy.
  source: {doc: 14 CFR 91, locator: '91.7', keyTerms: [discontinue the flight]}
- id: 91-13-careless-or-reckless
  categories: [airplane, helicopter]
  kind: legal
  prompt: You taxi fast between people on the ramp, making them jump clear.
  isLegal: false
  rule: Careless or reckless operation is banned on the ground too.
  source: {doc: 14 CFR 91, locator: '91.13', keyTerms: [careless or reckless]}
- id: 91-15-reasonable-precautions
  categories: [airplane, helicopter]
  kind: legal
  prompt: You drop a flour bag on a target in an empty field that you have checked is clear.
  isLegal: true
  rule: Dropping things is allowed with reasonable care for people and property.
  source: {doc: 14 CFR 91, locator: '91.15', keyTerms: [reasonable precautions]}
- id: 91-17-appears-to-be-intoxicated
  categories: [airplane, helicopter]
  kind: legal
  prompt: You carry a medical patient who is under a nurse's care and plainly groggy from painkillers.
  isLegal: true
  rule: The ban on passengers under the influence excepts a patient under proper care.
  source: {doc: 14 CFR 91, locator: '91.17', keyTerms: [appears to be intoxicated]}
- id: 91-103-runway-lengths
  categories: [airplane, helicopter]
  kind: legal
  prompt: You fly to a new airport without looking up its runway lengths.
  isLegal: false
  rule: For every flight you must know the runway lengths where you plan to operate.
  source: {doc: 14 CFR 91, locator: '91.103', keyTerms: [runway lengths]}
- id: 91-103-weather-reports-and-forecasts
  categories: [airplane, helicopter]
  kind: legal
  prompt: The sky looks fine, so you leave on a 150-mile trip without checking any weather.
  isLegal: false
  rule: Away from the airport's vicinity, you must review reports and forecasts.
  source: {doc: 14 CFR 91, locator: '91.103', keyTerms: [weather reports and forecasts]}
- id: 91-107-briefed-on-how-to
  categories: [airplane, helicopter]
  kind: legal
  prompt: You take off without anyone having shown a first-time passenger how the belt works.
  isLegal: false
  rule: Everyone must be briefed on fastening and unfastening the belt.
  source: {doc: 14 CFR 91, locator: '91.107', keyTerms: [briefed on how to fasten]}
- id: 91-107-shoulder-harness
  categories: [airplane, helicopter]
  kind: legal
  prompt: Your passenger leaves the installed shoulder harness off for landing.
  isLegal: false
  rule: If a harness is installed, it is worn for taxi, takeoff and landing.
  source: {doc: 14 CFR 91, locator: '91.107', keyTerms: [shoulder harness]}
- id: 91-107-takeoff-and-landing
  categories: [airplane, helicopter]
  kind: legal
  prompt: On a private flight, your adult passenger unbuckles for a minute in smooth cruise.
  isLegal: true
  rule: Passengers must be belted for surface movement, takeoff and landing.
  source: {doc: 14 CFR 91, locator: '91.107', keyTerms: ['takeoff, and landing']}
- id: 91-111-by-arrangement
  categories: [airplane, helicopter]
  kind: legal
  prompt: You spot a friend's aircraft and join on its wing as a surprise.
  isLegal: false
  rule: Formation flight needs the agreement of every pilot in command.
  source: {doc: 14 CFR 91, locator: '91.111', keyTerms: [by arrangement]}
- id: 91-111-passengers-for-hire
  categories: [airplane, helicopter]
  kind: legal
  prompt: Two tour pilots agree to fly in formation with paying passengers.
  isLegal: false
  rule: No formation flight with passengers for hire.
  source: {doc: 14 CFR 91, locator: '91.111', keyTerms: [passengers for hire]}
- id: 91-111-formation-flight
  categories: [airplane, helicopter]
  kind: legal
  prompt: You and a friend brief a formation flight and fly it with no passengers.
  isLegal: true
  rule: Formation is allowed when each pilot in command has agreed.
  source: {doc: 14 CFR 91, locator: '91.111', keyTerms: [formation flight]}
- id: 91-113-approaching-head-on
  categories: [airplane, helicopter]
  kind: legal
  prompt: You meet another aircraft head-on, and both of you turn right.
  isLegal: true
  rule: That is what the rule requires.
  source: {doc: 14 CFR 91, locator: '91.113', keyTerms: [Approaching head-on]}
- id: 91-113-alter-course-to-the
  categories: [airplane, helicopter]
  kind: legal
  prompt: Meeting another aircraft head-on, you turn left.
  isLegal: false
  rule: Head-on, both pilots turn right.
  source: {doc: 14 CFR 91, locator: '91.113', keyTerms: [alter course to the right]}
- id: 91-113-overtaking
  categories: [airplane, helicopter]
  kind: legal
  prompt: You overtake a slower aircraft by passing well clear on its right.
  isLegal: true
  rule: The overtaking pilot alters course to the right.
  source: {doc: 14 CFR 91, locator: '91.113', keyTerms: [overtaking]}
- id: 91-113-a-glider-has-the
  categories: [airplane, helicopter]
  kind: legal
  prompt: A glider converges from your left. You hold course and make it turn.
  isLegal: false
  rule: A glider has the right of way over powered aircraft.
  source: {doc: 14 CFR 91, locator: '91.113', keyTerms: [A glider has the right-of-way]}
- id: 91-113-to-the-other-s
  categories: [airplane, helicopter]
  kind: legal
  prompt: An aircraft of your category converges from the right, and you turn to pass well behind it.
  isLegal: true
  rule: The aircraft on the right has the right of way.
  source: {doc: 14 CFR 91, locator: '91.113', keyTerms: [to the other's right]}
- id: 91-113-cut-in-front
  categories: [airplane, helicopter]
  kind: legal
  prompt: You are lower, so you cut in ahead of an aircraft on final.
  isLegal: false
  rule: Being lower does not let you cut in front of traffic on final.
  source: {doc: 14 CFR 91, locator: '91.113', keyTerms: [cut in front]}
- id: 91-113-in-distress
  categories: [airplane, helicopter]
  kind: legal
  prompt: Cleared to land, you make an aircraft in distress go around behind you.
  isLegal: false
  rule: An aircraft in distress has priority over all other traffic.
  source: {doc: 14 CFR 91, locator: '91.113', keyTerms: [in distress]}
- id: 91-113-a-balloon-has-the
  categories: [airplane, helicopter]
  kind: legal
  prompt: You hold your course and expect a converging balloon to climb out of the way.
  isLegal: false
  rule: A balloon has the right of way over every other category.
  source: {doc: 14 CFR 91, locator: '91.113', keyTerms: [A balloon has the right-of-way]}
- id: 91-117-class-b-airspace-area
  categories: [airplane]
  kind: legal
  prompt: Cleared through Class B at 2,000 feet, 3 miles from its airport, you fly at 220 knots.
  isLegal: true
  rule: Inside Class B below 10,000 feet, the limit is 250 knots.
  source: {doc: 14 CFR 91, locator: '91.117', keyTerms: [Class B airspace area]}
- id: 91-117-250-knots
  categories: [airplane, helicopter]
  kind: number
  prompt: What is the speed limit below 10,000 feet MSL?
  answer: 250
  distractors: [200, 230]
  unit: kt
  rule: Below 10,000 feet the limit is 250 knots indicated.
  source: {doc: 14 CFR 91, locator: '91.117', keyTerms: [250 knots]}
- id: 91-117-underlying-a-class-b
  categories: [airplane, helicopter]
  kind: number
  prompt: What is the speed limit under a Class B shelf?
  answer: 200
  distractors: [180, 250]
  unit: kt
  rule: Beneath Class B the limit is 200 knots indicated.
  source: {doc: 14 CFR 91, locator: '91.117', keyTerms: [underlying a Class B]}
- id: 91-117-4-nautical-miles
  categories: [airplane, helicopter]
  kind: number
  prompt: Low down, how far from a Class C or D primary airport does the 200-knot limit reach?
  answer: 4
  distractors: [5, 10]
  unit: NM
  rule: It applies within 4 NM, up to 2,500 feet above the surface.
  source: {doc: 14 CFR 91, locator: '91.117', keyTerms: [4 nautical miles]}
- id: 91-119-emergency-landing-without-undue
  categories: [airplane, helicopter]
  kind: legal
  prompt: You cruise so low over a city that an engine failure would put you into a crowd.
  isLegal: false
  rule: Everywhere, stay high enough for an emergency landing without undue hazard.
  source: {doc: 14 CFR 91, locator: '91.119', keyTerms: [emergency landing without undue hazard]}
- id: 91-121-100-nautical-miles
  categories: [airplane, helicopter]
  kind: number
  prompt: Your altimeter setting should come from a station along the route within what distance?
  answer: 100
  distractors: [50, 150]
  unit: NM
  rule: Use a current setting from within 100 NM when there is one.
  source: {doc: 14 CFR 91, locator: '91.121', keyTerms: [100 nautical miles]}
- id: 91-121-18000-feet-msl
  categories: [airplane, helicopter]
  kind: number
  prompt: From what altitude do you set 29.92?
  answer: 18000
  distractors: [10000, 14500]
  unit: ft
  rule: At and above 18,000 feet MSL, everyone uses 29.92.
  source: {doc: 14 CFR 91, locator: '91.121', keyTerms: ['18,000 feet MSL']}
- id: 91-123-may-cancel-an-ifr
  categories: [airplane, helicopter]
  kind: legal
  prompt: In VFR conditions at 6,000 feet, you cancel IFR and continue VFR.
  isLegal: true
  rule: You may cancel in VFR conditions outside Class A.
  source: {doc: 14 CFR 91, locator: '91.123', keyTerms: [may cancel an IFR flight plan]}
- id: 91-123-48-hours
  categories: [airplane, helicopter]
  kind: number
  prompt: ATC gave you priority in an emergency and asks for a report. How long do you have?
  answer: 48
  distractors: [24, 72]
  unit: hr
  rule: If asked, send the report within 48 hours.
  source: {doc: 14 CFR 91, locator: '91.123', keyTerms: [48 hours]}
- id: 91-123-amended-clearance
  categories: [airplane, helicopter]
  kind: legal
  prompt: For a smoother ride, you leave your cleared altitude and tell ATC afterward.
  isLegal: false
  rule: Get an amended clearance first, unless it is an emergency or a collision advisory.
  source: {doc: 14 CFR 91, locator: '91.123', keyTerms: [amended clearance]}
- id: 91-123-resolution-advisory
  categories: [airplane, helicopter]
  kind: legal
  prompt: You leave your cleared altitude to follow a collision avoidance resolution advisory, then tell ATC.
  isLegal: true
  rule: You may follow the advisory, and must tell ATC as soon as you can.
  source: {doc: 14 CFR 91, locator: '91.123', keyTerms: [resolution advisory]}
- id: 91-123-contrary-to-an-atc
  categories: [airplane, helicopter]
  kind: legal
  prompt: The tower says to extend downwind. You turn base anyway, to save time.
  isLegal: false
  rule: Outside an emergency, you must follow ATC instructions.
  source: {doc: 14 CFR 91, locator: '91.123', keyTerms: [contrary to an ATC instruction]}
- id: 91-125-steady-green
  categories: [airplane, helicopter]
  kind: legal
  prompt: With your radio out, you see a steady green light from the tower and land.
  isLegal: true
  rule: Steady green in flight clears you to land.
  source: {doc: 14 CFR 91, locator: '91.125', keyTerms: [Steady green]}
- id: 91-125-flashing-green
  categories: [airplane, helicopter]
  kind: legal
  prompt: With your radio out, you see a flashing green light on final and land.
  isLegal: false
  rule: Flashing green in flight means return for landing. Wait for steady green.
  source: {doc: 14 CFR 91, locator: '91.125', keyTerms: [Flashing green]}
- id: 91-125-flashing-red
  categories: [airplane, helicopter]
  kind: legal
  prompt: With no emergency, you land after the tower shows you a flashing red light.
  isLegal: false
  rule: Flashing red in flight means that the airport is unsafe.
  source: {doc: 14 CFR 91, locator: '91.125', keyTerms: [Flashing red]}
- id: 91-125-cleared-to-taxi
  categories: [airplane, helicopter]
  kind: legal
  prompt: With your radio out, you get a flashing green light on the ramp and start to taxi.
  isLegal: true
  rule: On the ground, flashing green clears you to taxi.
  source: {doc: 14 CFR 91, locator: '91.125', keyTerms: [Cleared to taxi]}
- id: 91-125-steady-red
  categories: [airplane, helicopter]
  kind: legal
  prompt: You see a steady red light in the pattern, give way and keep circling.
  isLegal: true
  rule: That is what steady red means in flight.
  source: {doc: 14 CFR 91, locator: '91.125', keyTerms: [Steady red]}
- id: 91-159-3000-feet-above-the
  categories: [airplane, helicopter]
  kind: number
  prompt: Above what height AGL do VFR cruising altitudes apply?
  answer: 3000
  distractors: [1200, 5000]
  unit: ft
  rule: They apply in level cruise more than 3,000 feet above the surface.
  source: {doc: 14 CFR 91, locator: '91.159', keyTerms: ['3,000 feet above the surface']}
- id: 91-159-odd-thousand
  categories: [airplane, helicopter]
  kind: legal
  prompt: You cruise VFR at 5,500 feet over sea-level ground on a magnetic course of 090°.
  isLegal: true
  rule: Courses from 0° to 179° use odd thousands plus 500.
  source: {doc: 14 CFR 91, locator: '91.159', keyTerms: [odd thousand]}
- id: 91-159-even-thousand
  categories: [airplane, helicopter]
  kind: legal
  prompt: You cruise VFR at 8,500 feet over low ground. Your magnetic course is 185° and your heading 175°.
  isLegal: true
  rule: Courses from 180° to 359° use even thousands plus 500, whatever the heading.
  source: {doc: 14 CFR 91, locator: '91.159', keyTerms: [even thousand]}
- id: 91-159-magnetic-course
  categories: [airplane, helicopter]
  kind: legal
  prompt: You cruise VFR at 6,500 feet over low ground. Your magnetic course is 175° and your heading 185°.
  isLegal: false
  rule: The course decides, not the heading, so you need an odd thousand plus 500.
  source: {doc: 14 CFR 91, locator: '91.159', keyTerms: [magnetic course]}
- id: 91-159-more-than-3000-feet
  categories: [airplane, helicopter]
  kind: legal
  prompt: You cruise VFR westbound at 2,300 feet AGL, at no particular altitude.
  isLegal: true
  rule: At 3,000 feet AGL and below, the cruising altitude rule does not apply.
  source: {doc: 14 CFR 91, locator: '91.159', keyTerms: ['more than 3,000 feet']}
- id: 91-211-12500-feet
  categories: [airplane, helicopter]
  kind: number
  prompt: Above what cabin altitude does the crew need oxygen after 30 minutes?
  answer: 12500
  distractors: [10000, 14000]
  unit: ft
  rule: Above 12,500 feet, the crew uses oxygen for any time beyond 30 minutes.
  source: {doc: 14 CFR 91, locator: '91.211', keyTerms: ['12,500 feet']}
- id: 91-211-14000-feet
  categories: [airplane, helicopter]
  kind: number
  prompt: Above what cabin altitude must the crew use oxygen the whole time?
  answer: 14000
  distractors: [12500, 15000]
  unit: ft
  rule: Above 14,000 feet the crew is always on oxygen.
  source: {doc: 14 CFR 91, locator: '91.211', keyTerms: ['14,000 feet']}
- id: 91-211-15000-feet
  categories: [airplane, helicopter]
  kind: number
  prompt: Above what cabin altitude must every passenger be given oxygen?
  answer: 15000
  distractors: [12500, 14000]
  unit: ft
  rule: Above 15,000 feet, oxygen must be provided to everyone.
  source: {doc: 14 CFR 91, locator: '91.211', keyTerms: ['15,000 feet']}
- id: 91-211-more-than-30-minutes
  categories: [airplane, helicopter]
  kind: legal
  prompt: You spend 20 minutes at 13,000 feet without oxygen to cross a pass.
  isLegal: true
  rule: Between 12,500 and 14,000 feet, the rule starts after 30 minutes.
  source: {doc: 14 CFR 91, locator: '91.211', keyTerms: [more than 30 minutes]}
- id: 91-303-1500-feet
  categories: [airplane, helicopter]
  kind: number
  prompt: What is the lowest height for aerobatics?
  answer: 1500
  distractors: [1000, 3000]
  unit: ft
  rule: No aerobatics below 1,500 feet above the surface.
  source: {doc: 14 CFR 91, locator: '91.303', keyTerms: ['1,500 feet']}
- id: 91-303-congested-area
  categories: [airplane, helicopter]
  kind: legal
  prompt: You fly aerobatics 5,000 feet above a town.
  isLegal: false
  rule: Aerobatics are banned over congested areas at any height.
  source: {doc: 14 CFR 91, locator: '91.303', keyTerms: [congested area]}
- id: 91-303-4-nautical-miles
  categories: [airplane, helicopter]
  kind: number
  prompt: How far from an airway's centerline must aerobatics stay?
  answer: 4
  distractors: [2, 10]
  unit: NM
  rule: Keep more than 4 NM from the centerline.
  source: {doc: 14 CFR 91, locator: '91.303', keyTerms: [4 nautical miles]}
- id: 91-307-180-days
  categories: [airplane, helicopter]
  kind: number
  prompt: How recently must a synthetic emergency parachute have been repacked?
  answer: 180
  distractors: [60, 120]
  unit: days
  rule: A rigger must have packed it within 180 days.
  source: {doc: 14 CFR 91, locator: '91.307', keyTerms: [180 days]}
- id: 91-307-60-degrees
  categories: [airplane, helicopter]
  kind: number
  prompt: With a passenger, beyond what bank does everyone need a parachute?
  answer: 60
  distractors: [45, 90]
  unit: degrees
  rule: Intentional banks beyond 60° need parachutes.
  source: {doc: 14 CFR 91, locator: '91.307', keyTerms: [60 degrees]}
- id: 91-307-30-degrees
  categories: [airplane, helicopter]
  kind: number
  prompt: With a passenger, beyond what pitch does everyone need a parachute?
  answer: 30
  distractors: [20, 45]
  unit: degrees
  rule: Intentional pitch beyond 30° up or down needs parachutes.
  source: {doc: 14 CFR 91, locator: '91.307', keyTerms: [30 degrees]}
- id: 91-171-30-days
  categories: [airplane, helicopter]
  kind: number
  prompt: To use a VOR under IFR, it must have been checked within how many days?
  answer: 30
  distractors: [10, 90]
  unit: days
  rule: The operational check is good for 30 days.
  source: {doc: 14 CFR 91, locator: '91.171', keyTerms: [30 days]}
- id: 91-171-4-degrees
  categories: [airplane, helicopter]
  kind: number
  prompt: What error is allowed at a VOR ground checkpoint?
  answer: 4
  distractors: [2, 6]
  unit: degrees
  rule: A ground check allows 4° either way.
  source: {doc: 14 CFR 91, locator: '91.171', keyTerms: [4 degrees]}
- id: 91-171-6-degrees
  categories: [airplane, helicopter]
  kind: number
  prompt: What error is allowed at a VOR airborne checkpoint?
  answer: 6
  distractors: [4, 8]
  unit: degrees
  rule: An airborne checkpoint allows 6° either way.
  source: {doc: 14 CFR 91, locator: '91.171', keyTerms: [6 degrees]}
- id: 91-175-distinctly-visible
  categories: [airplane, helicopter]
  kind: legal
  prompt: At a Category I decision altitude you have the required visibility but see only the approach lights. You continue a normal descent to 100 feet above the touchdown zone.
  isLegal: true
  rule: Approach lights alone take you to 100 feet. Going lower needs their red bars or another listed reference.
  source: {doc: 14 CFR 91, locator: '91.175', keyTerms: [distinctly visible]}
- id: 91-185-land-as-soon-as
  categories: [airplane, helicopter]
  kind: legal
  prompt: Your radios fail under IFR in clear skies. You stay VFR, pass an unsuitable strip and land at an airport ten minutes on.
  isLegal: true
  rule: In VFR conditions, stay VFR and land as soon as practicable.
  source: {doc: 14 CFR 91, locator: '91.185', keyTerms: [land as soon as practicable]}
