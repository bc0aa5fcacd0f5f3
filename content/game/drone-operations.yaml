- id: 107-15-prior-to-each-flight
  categories: [drone]
  kind: legal
  prompt: You checked the drone this morning, so you skip the check before the afternoon flight.
  isLegal: false
  rule: Check it before every flight.
  source: {doc: 14 CFR 107, locator: '107.15', keyTerms: [Prior to each flight]}
- id: 107-15-no-longer-in-a
  categories: [drone]
  kind: legal
  prompt: A motor starts failing in flight, and you carry on to finish the job.
  isLegal: false
  rule: Stop once you know that the drone is no longer safe.
  source: {doc: 14 CFR 107, locator: '107.15', keyTerms: [no longer in a condition]}
- id: 107-15-condition-for-safe-operation
  categories: [drone]
  kind: legal
  prompt: You launch with a propeller that you know is badly cracked.
  isLegal: false
  rule: The drone must be in a condition for safe operation.
  source: {doc: 14 CFR 107, locator: '107.15', keyTerms: [condition for safe operation]}
- id: 107-17-physical-or-mental-condition
  categories: [drone]
  kind: legal
  prompt: You fly with a migraine that blurs your vision.
  isLegal: false
  rule: You may not fly with a condition that interferes with safe operation.
  source: {doc: 14 CFR 107, locator: '107.17', keyTerms: [physical or mental condition]}
- id: 107-17-visual-observer
  categories: [drone]
  kind: legal
  prompt: Your visual observer is too exhausted to concentrate, but works the flight anyway.
  isLegal: false
  rule: The fitness rule covers observers too.
  source: {doc: 14 CFR 107, locator: '107.17', keyTerms: [visual observer]}
- id: 107-21-in-flight-emergency
  categories: [drone]
  kind: legal
  prompt: You climb above 400 feet for a moment, as the only way to avoid a sudden collision.
  isLegal: true
  rule: In an emergency you may deviate as far as needed.
  source: {doc: 14 CFR 107, locator: '107.21', keyTerms: [in-flight emergency]}
- id: 107-21-upon-request
  categories: [drone]
  kind: legal
  prompt: You deviated from a rule in an emergency with no damage. The FAA asks for nothing, and you send nothing.
  isLegal: true
  rule: The written report is due only on request.
  source: {doc: 14 CFR 107, locator: '107.21', keyTerms: [upon request]}
- id: 107-21-written-report
  categories: [drone]
  kind: legal
  prompt: The FAA asks for a written report of your emergency deviation, and you ignore it.
  isLegal: false
  rule: When asked, you must send it.
  source: {doc: 14 CFR 107, locator: '107.21', keyTerms: [written report]}
- id: 107-23-undue-hazard
  categories: [drone]
  kind: legal
  prompt: You drop a foam marker from your drone onto an empty field.
  isLegal: true
  rule: Dropping is allowed if it creates no undue hazard.
  source: {doc: 14 CFR 107, locator: '107.23', keyTerms: [undue hazard]}
- id: 107-23-object-to-be-dropped
  categories: [drone]
  kind: legal
  prompt: You drop full drink cans from your drone toward friends below.
  isLegal: false
  rule: You may not drop anything in a way that creates an undue hazard.
  source: {doc: 14 CFR 107, locator: '107.23', keyTerms: [object to be dropped]}
- id: 107-23-careless-or-reckless
  categories: [drone]
  kind: legal
  prompt: You buzz a rider's horse to get an exciting shot.
  isLegal: false
  rule: Careless or reckless flying that endangers others is banned.
  source: {doc: 14 CFR 107, locator: '107.23', keyTerms: [careless or reckless]}
- id: 107-25-from-a-moving-aircraft
  categories: [drone]
  kind: legal
  prompt: You control your drone from a helicopter in flight, with no waiver.
  isLegal: false
  rule: Operating from a moving aircraft is not allowed.
  source: {doc: 14 CFR 107, locator: '107.25', keyTerms: [From a moving aircraft]}
- id: 107-25-sparsely-populated-area
  categories: [drone]
  kind: legal
  prompt: From a moving truck's passenger seat, you film empty ranch land.
  isLegal: true
  rule: A moving vehicle is allowed over a sparsely populated area.
  source: {doc: 14 CFR 107, locator: '107.25', keyTerms: [sparsely populated area]}
- id: 107-25-moving-land-or-water
  categories: [drone]
  kind: legal
  prompt: You control your drone from the open bed of a pickup that is parked in town.
  isLegal: true
  rule: The sparsely populated condition applies only to a moving vehicle.
  source: {doc: 14 CFR 107, locator: '107.25', keyTerms: [moving land or water-borne vehicle]}
- id: 107-25-compensation-or-hire
  categories: [drone]
  kind: legal
  prompt: From a moving van in the desert, you deliver a customer's parcel by drone for pay.
  isLegal: false
  rule: You may not carry another's property for hire from a moving vehicle.
  source: {doc: 14 CFR 107, locator: '107.25', keyTerms: [compensation or hire]}
- id: 107-25-water-borne-vehicle
  categories: [drone]
  kind: legal
  prompt: From a moving boat, you film a deserted stretch of shoreline.
  isLegal: true
  rule: A moving boat is allowed in a sparsely populated area.
  source: {doc: 14 CFR 107, locator: '107.25', keyTerms: [water-borne vehicle]}
- id: 107-27-visual-observer
  categories: [drone]
  kind: legal
  prompt: Your visual observer had one beer 14 hours before the flight, and has no alcohol left and no effects.
  isLegal: true
  rule: The alcohol rules apply to observers, and this one meets them.
  source: {doc: 14 CFR 107, locator: '107.27', keyTerms: [visual observer]}
- id: 107-29-30-minutes-before-official
  categories: [drone]
  kind: number
  prompt: Outside Alaska, how long before sunrise does civil twilight begin under Part 107?
  answer: 30
  distractors: [15, 60]
  unit: min
  rule: It begins 30 minutes before sunrise.
  source: {doc: 14 CFR 107, locator: '107.29', keyTerms: [30 minutes before official sunrise]}
- id: 107-29-3-statute-miles
  categories: [drone]
  kind: number
  prompt: From how far must a drone's anti-collision light be visible at night?
  answer: 3
  distractors: [1, 5]
  unit: SM
  rule: It must be visible for 3 statute miles.
  source: {doc: 14 CFR 107, locator: '107.29', keyTerms: [3 statute miles]}
- id: 107-29-30-minutes-after-official
  categories: [drone]
  kind: number
  prompt: Outside Alaska, how long after sunset does civil twilight last under Part 107?
  answer: 30
  distractors: [15, 60]
  unit: min
  rule: It ends 30 minutes after sunset.
  source: {doc: 14 CFR 107, locator: '107.29', keyTerms: [30 minutes after official sunset]}
- id: 107-29-at-night
  categories: [drone]
  kind: legal
  prompt: With current training and a flashing light visible for 3 miles, you fly at night without a waiver.
  isLegal: true
  rule: Night flight needs the training and the light, not a waiver.
  source: {doc: 14 CFR 107, locator: '107.29', keyTerms: [at night]}
- id: 107-29-reduce-the-intensity
  categories: [drone]
  kind: legal
  prompt: You dim the anti-collision light at night because its glare is a safety problem.
  isLegal: true
  rule: You may dim it for safety.
  source: {doc: 14 CFR 107, locator: '107.29', keyTerms: [reduce the intensity]}
- id: 107-29-may-not-extinguish
  categories: [drone]
  kind: legal
  prompt: You switch off the anti-collision light for a cleaner night shot.
  isLegal: false
  rule: You may dim the light but never turn it off.
  source: {doc: 14 CFR 107, locator: '107.29', keyTerms: [may not extinguish]}
- id: 107-29-civil-twilight
  categories: [drone]
  kind: legal
  prompt: You fly 15 minutes after sunset with no anti-collision light.
  isLegal: false
  rule: The light is needed in civil twilight too.
  source: {doc: 14 CFR 107, locator: '107.29', keyTerms: [civil twilight]}
- id: 107-29-ends-at-official-sunrise
  categories: [drone]
  kind: legal
  prompt: You launch 10 minutes after sunrise with no anti-collision light.
  isLegal: true
  rule: The light is needed at night and in civil twilight, which ends at sunrise.
  source: {doc: 14 CFR 107, locator: '107.29', keyTerms: [ends at official sunrise]}
- id: 107-29-flash-rate
  categories: [drone]
  kind: legal
  prompt: You fly at night with only a steady light.
  isLegal: false
  rule: The light must flash fast enough to help avoid a collision.
  source: {doc: 14 CFR 107, locator: '107.29', keyTerms: [flash rate]}
- id: 107-29-begins-at-official-sunset
  categories: [drone]
  kind: legal
  prompt: You land 10 minutes before sunset with no anti-collision light.
  isLegal: true
  rule: The light is required only from sunset to sunrise.
  source: {doc: 14 CFR 107, locator: '107.29', keyTerms: [begins at official sunset]}
- id: 107-31-unaided-by-any-device
  categories: [drone]
  kind: legal
  prompt: You keep a distant drone in sight only through binoculars.
  isLegal: false
  rule: You must be able to see it with unaided vision.
  source: {doc: 14 CFR 107, locator: '107.31', keyTerms: [unaided by any device]}
- id: 107-31-corrective-lenses
  categories: [drone]
  kind: legal
  prompt: You need your glasses to see the drone, and wear them.
  isLegal: true
  rule: Glasses and contact lenses are allowed.
  source: {doc: 14 CFR 107, locator: '107.31', keyTerms: [corrective lenses]}
- id: 107-31-able-to-see-the
  categories: [drone]
  kind: legal
  prompt: Alone and with no waiver, you fly the whole job in video goggles.
  isLegal: false
  rule: Someone on the crew must watch the drone directly.
  source: {doc: 14 CFR 107, locator: '107.31', keyTerms: [able to see the unmanned aircraft]}
- id: 107-31-throughout-the-entire-flight
  categories: [drone]
  kind: legal
  prompt: With no waiver, you map the far side of a hill by camera alone.
  isLegal: false
  rule: The drone must stay within visual line of sight.
  source: {doc: 14 CFR 107, locator: '107.31', keyTerms: [throughout the entire flight]}
- id: 107-31-a-visual-observer
  categories: [drone]
  kind: legal
  prompt: You look at the screen while your observer watches the drone, which you could see by looking up.
  isLegal: true
  rule: An observer may do the watching if you remain able to see it.
  source: {doc: 14 CFR 107, locator: '107.31', keyTerms: [A visual observer]}
- id: 107-31-attitude-altitude-and-direction
  categories: [drone]
  kind: legal
  prompt: You fly so far out that the drone is a dot and you cannot tell which way it is going.
  isLegal: false
  rule: You must see well enough to judge its attitude, altitude and direction.
  source: {doc: 14 CFR 107, locator: '107.31', keyTerms: ['attitude, altitude, and direction']}
- id: 107-33-if-a-visual-observer
  categories: [drone]
  kind: legal
  prompt: You fly a job alone, watching the drone yourself.
  isLegal: true
  rule: A visual observer is optional.
  source: {doc: 14 CFR 107, locator: '107.33', keyTerms: [If a visual observer is used]}
- id: 107-33-effective-communication
  categories: [drone]
  kind: legal
  prompt: Your observer is out of earshot, with no radio or signals.
  isLegal: false
  rule: The crew must be able to communicate at all times.
  source: {doc: 14 CFR 107, locator: '107.33', keyTerms: [effective communication]}
- id: 107-33-maintain-effective-communication
  categories: [drone]
  kind: legal
  prompt: You and your observer, who both see the drone, talk by reliable two-way radio.
  isLegal: true
  rule: Any means that keeps communication effective will do.
  source: {doc: 14 CFR 107, locator: '107.33', keyTerms: [maintain effective communication]}
- id: 107-33-direct-visual-observation
  categories: [drone]
  kind: legal
  prompt: Your visual observer watches only the video feed.
  isLegal: false
  rule: The observer must watch the drone and airspace directly.
  source: {doc: 14 CFR 107, locator: '107.33', keyTerms: [direct visual observation]}
- id: 107-35-more-than-one-unmanned
  categories: [drone]
  kind: number
  prompt: Without a waiver, how many drones may one remote PIC fly?
  answer: 1
  distractors: [2, 3]
  unit: at once
  rule: One at a time.
  source: {doc: 14 CFR 107, locator: '107.35', keyTerms: [more than one unmanned aircraft]}
- id: 107-35-visual-observer
  categories: [drone]
  kind: legal
  prompt: With no waiver, two crews fly two drones over one field, each with its own remote PIC and observer.
  isLegal: true
  rule: The limit is one drone for each person, not for each site.
  source: {doc: 14 CFR 107, locator: '107.35', keyTerms: [visual observer]}
- id: 107-35-at-the-same-time
  categories: [drone]
  kind: legal
  prompt: You land one drone, then launch a second.
  isLegal: true
  rule: The limit is on flying more than one at once.
  source: {doc: 14 CFR 107, locator: '107.35', keyTerms: [at the same time]}
- id: 107-36-hazardous-material
  categories: [drone]
  kind: legal
  prompt: You carry a can of gasoline to a work crew by drone.
  isLegal: false
  rule: A small drone may not carry hazardous material.
  source: {doc: 14 CFR 107, locator: '107.36', keyTerms: [hazardous material]}
- id: 107-37-give-way
  categories: [drone]
  kind: legal
  prompt: You hear a helicopter, descend, and land until it has passed.
  isLegal: true
  rule: That is yielding the right of way.
  source: {doc: 14 CFR 107, locator: '107.37', keyTerms: [give way]}
- id: 107-37-yield-the-right-of
  categories: [drone]
  kind: legal
  prompt: You were there first, so you hold position as a crop duster approaches.
  isLegal: false
  rule: A drone yields to all aircraft.
  source: {doc: 14 CFR 107, locator: '107.37', keyTerms: [yield the right of way]}
- id: 107-37-all-aircraft
  categories: [drone]
  kind: legal
  prompt: You expect a hot-air balloon to steer around your drone.
  isLegal: false
  rule: You yield to every aircraft, balloons included.
  source: {doc: 14 CFR 107, locator: '107.37', keyTerms: [all aircraft]}
- id: 107-37-over-under-or-ahead
  categories: [drone]
  kind: legal
  prompt: You fly at 100 feet, well clear beneath an airplane that is cruising at 5,000.
  isLegal: true
  rule: You may pass over, under or ahead of an aircraft when well clear.
  source: {doc: 14 CFR 107, locator: '107.37', keyTerms: ['over, under, or ahead']}
- id: 107-37-collision-hazard
  categories: [drone]
  kind: legal
  prompt: You fly a few feet from a friend's airborne airplane for a close-up.
  isLegal: false
  rule: You may not fly close enough to create a collision hazard.
  source: {doc: 14 CFR 107, locator: '107.37', keyTerms: [collision hazard]}
- id: 107-49-local-weather-conditions
  categories: [drone]
  kind: legal
  prompt: You launch without considering the weather.
  isLegal: false
  rule: Weather is part of the required preflight assessment.
  source: {doc: 14 CFR 107, locator: '107.49', keyTerms: [Local weather conditions]}
- id: 107-49-flight-restrictions
  categories: [drone]
  kind: legal
  prompt: You flew here last week, so you skip checking for flight restrictions.
  isLegal: false
  rule: Assess the airspace and restrictions before each flight.
  source: {doc: 14 CFR 107, locator: '107.49', keyTerms: [flight restrictions]}
- id: 107-49-roles-and-responsibilities
  categories: [drone]
  kind: legal
  prompt: You launch without telling your new observer the emergency procedures.
  isLegal: false
  rule: Everyone taking part must be briefed.
  source: {doc: 14 CFR 107, locator: '107.49', keyTerms: [roles and responsibilities]}
- id: 107-49-control-links
  categories: [drone]
  kind: legal
  prompt: The control link is dropping out on the ground, and you launch anyway.
  isLegal: false
  rule: The links must be working properly before flight.
  source: {doc: 14 CFR 107, locator: '107.49', keyTerms: [control links]}
- id: 107-49-enough-available-power
  categories: [drone]
  kind: legal
  prompt: You launch on a five-minute flight with a half-charged battery that is good for 15.
  isLegal: true
  rule: The rule asks for enough power for the intended time, not a full charge.
  source: {doc: 14 CFR 107, locator: '107.49', keyTerms: [enough available power]}
- id: 107-49-is-secure
  categories: [drone]
  kind: legal
  prompt: You fly with a loose camera that makes the drone hard to control.
  isLegal: false
  rule: A load must be secure and must not harm control.
  source: {doc: 14 CFR 107, locator: '107.49', keyTerms: [is secure]}
- id: 107-49-any-object-attached
  categories: [drone]
  kind: legal
  prompt: You attach a light, well-secured sensor that does not affect handling.
  isLegal: true
  rule: Secure loads that leave the handling unharmed are allowed.
  source: {doc: 14 CFR 107, locator: '107.49', keyTerms: [any object attached]}
- id: 107-51-miles-per-hour
  categories: [drone]
  kind: number
  prompt: What is a drone's top groundspeed in miles per hour?
  answer: 100
  distractors: [55, 87]
  unit: mph
  rule: The limit is 100 mph, or 87 knots.
  source: {doc: 14 CFR 107, locator: '107.51', keyTerms: [miles per hour]}
- id: 107-51-minimum-distance
  categories: [drone]
  kind: legal
  prompt: With 5 miles of visibility in Class G, you fly at 400 feet under a 1,000-foot ceiling.
  isLegal: true
  rule: You are 600 feet below the cloud, and 500 is enough.
  source: {doc: 14 CFR 107, locator: '107.51', keyTerms: [minimum distance]}
- id: 107-51-minimum-distance-of-the
  categories: [drone]
  kind: number
  prompt: In Class G, away from structures, the ceiling is 700 feet AGL. How high may you fly?
  answer: 200
  distractors: [300, 400]
  unit: ft
  rule: Staying 500 feet below leaves 200 feet.
  source: {doc: 14 CFR 107, locator: '107.51', keyTerms: [minimum distance of the small]}
- id: 107-51-immediate-uppermost-limit
  categories: [drone]
  kind: number
  prompt: In Class G under clear skies, how high AGL may you fly beside a 1,000-foot mast?
  answer: 1400
  distractors: [1000, 1200]
  unit: ft
  rule: Up to 400 feet above its top.
  source: {doc: 14 CFR 107, locator: '107.51', keyTerms: [immediate uppermost limit]}
- id: 107-51-87-knots
  categories: [drone]
  kind: number
  prompt: What is a drone's top groundspeed in knots?
  answer: 87
  distractors: [55, 100]
  unit: kt
  rule: The limit is 87 knots, or 100 mph.
  source: {doc: 14 CFR 107, locator: '107.51', keyTerms: [87 knots]}
- id: 107-51-400-feet-above-ground
  categories: [drone]
  kind: number
  prompt: Away from structures, how high above the ground may you fly?
  answer: 400
  distractors: [200, 500]
  unit: ft
  rule: Up to 400 feet AGL.
  source: {doc: 14 CFR 107, locator: '107.51', keyTerms: [400 feet above ground level]}
- id: 107-51-400-foot-radius
  categories: [drone]
  kind: number
  prompt: How close to a tall structure must you be to fly above 400 feet AGL?
  answer: 400
  distractors: [200, 500]
  unit: ft
  rule: Stay within 400 feet of it.
  source: {doc: 14 CFR 107, locator: '107.51', keyTerms: [400-foot radius]}
- id: 107-51-uppermost-limit
  categories: [drone]
  kind: number
  prompt: In Class G under clear skies, how high AGL may you fly right beside a 300-foot tower?
  answer: 700
  distractors: [400, 800]
  unit: ft
  rule: Up to 400 feet above its top.
  source: {doc: 14 CFR 107, locator: '107.51', keyTerms: [uppermost limit]}
- id: 107-51-3-statute-miles
  categories: [drone]
  kind: number
  prompt: What visibility do you need from the control station?
  answer: 3
  distractors: [1, 5]
  unit: SM
  rule: At least 3 statute miles.
  source: {doc: 14 CFR 107, locator: '107.51', keyTerms: [3 statute miles]}
- id: 107-51-500-feet-below
  categories: [drone]
  kind: number
  prompt: How far below a cloud must a drone stay?
  answer: 500
  distractors: [200, 1000]
  unit: ft
  rule: At least 500 feet.
  source: {doc: 14 CFR 107, locator: '107.51', keyTerms: [500 feet below]}
- id: 107-51-2000-feet-horizontally
  categories: [drone]
  kind: number
  prompt: How far to the side of a cloud must a drone stay?
  answer: 2000
  distractors: [500, 1000]
  unit: ft
  rule: At least 2,000 feet.
  source: {doc: 14 CFR 107, locator: '107.51', keyTerms: ['2,000 feet horizontally']}
- id: 107-51-below-the-cloud
  categories: [drone]
  kind: number
  prompt: In Class G, away from structures, the cloud base is 800 feet AGL. How high may you fly?
  answer: 300
  distractors: [400, 500]
  unit: ft
  rule: Staying 500 feet below leaves 300 feet.
  source: {doc: 14 CFR 107, locator: '107.51', keyTerms: [below the cloud]}
- id: 107-51-groundspeed
  categories: [drone]
  kind: legal
  prompt: Your drone flies at 80 knots through the air with a 15-knot tailwind.
  isLegal: false
  rule: The limit is on groundspeed, and 95 knots is over 87.
  source: {doc: 14 CFR 107, locator: '107.51', keyTerms: [groundspeed]}
- id: 107-51-100-miles-per-hour
  categories: [drone]
  kind: legal
  prompt: Your drone crosses an empty field at 90 mph.
  isLegal: true
  rule: That is under the 100 mph limit.
  source: {doc: 14 CFR 107, locator: '107.51', keyTerms: [100 miles per hour]}
- id: 107-51-400-foot-radius-of
  categories: [drone]
  kind: legal
  prompt: In Class G under clear skies, you fly at 900 feet AGL, 100 feet from an 800-foot mast.
  isLegal: true
  rule: Near a structure you may go up to 400 feet above its top.
  source: {doc: 14 CFR 107, locator: '107.51', keyTerms: [400-foot radius of a structure]}
- id: 107-51-400-foot-radius-2
  categories: [drone]
  kind: legal
  prompt: In Class G under clear skies, you fly at 600 feet AGL, 300 feet away from a 500-foot mast.
  isLegal: true
  rule: Within 400 feet of a structure, you may go up to 400 feet above its top.
  source: {doc: 14 CFR 107, locator: '107.51', keyTerms: [400-foot radius]}
- id: 107-51-flight-visibility
  categories: [drone]
  kind: legal
  prompt: Visibility is 2 miles, but you keep the drone within 100 feet of you.
  isLegal: false
  rule: You need 3 miles, however close the drone is.
  source: {doc: 14 CFR 107, locator: '107.51', keyTerms: [flight visibility]}
- id: 107-51-distance-of-the-small
  categories: [drone]
  kind: legal
  prompt: In Class G with 5 miles of visibility, you fly at 100 feet under a 700-foot overcast.
  isLegal: true
  rule: You are 600 feet below the cloud, and Part 107 sets no minimum ceiling.
  source: {doc: 14 CFR 107, locator: '107.51', keyTerms: [distance of the small unmanned aircraft from clouds]}
- id: 107-51-above-ground-level
  categories: [drone]
  kind: legal
  prompt: You fly 350 feet above a plateau that is 6,000 feet above sea level, in Class G.
  isLegal: true
  rule: The limit is measured from the ground.
  source: {doc: 14 CFR 107, locator: '107.51', keyTerms: [above ground level]}
- id: 107-52-transponder-on
  categories: [drone]
  kind: legal
  prompt: With no FAA authorization, you fly your drone with a transponder on.
  isLegal: false
  rule: A transponder must be off unless the FAA authorizes it.
  source: {doc: 14 CFR 107, locator: '107.52', keyTerms: [transponder on]}
- id: 107-53-transmit-mode
  categories: [drone]
  kind: legal
  prompt: With no FAA authorization, you transmit ADS-B Out from your drone to be seen.
  isLegal: false
  rule: ADS-B Out may not transmit unless the FAA authorizes it.
  source: {doc: 14 CFR 107, locator: '107.53', keyTerms: [transmit mode]}
