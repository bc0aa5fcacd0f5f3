- id: 107-41-class-d
  categories: [drone]
  kind: legal
  prompt: You fly at 50 feet in Class D with no authorization.
  isLegal: false
  rule: Class D needs prior ATC authorization at any height.
  source: {doc: 14 CFR 107, locator: '107.41', keyTerms: [Class D]}
- id: 107-41-prior-authorization
  categories: [drone]
  kind: legal
  prompt: You fly in Class C within the terms of an ATC authorization.
  isLegal: true
  rule: With prior authorization it is allowed.
  source: {doc: 14 CFR 107, locator: '107.41', keyTerms: [prior authorization]}
- id: 107-41-surface-area-of-class
  categories: [drone]
  kind: legal
  prompt: You fly in an airport's Class E surface area with no authorization.
  isLegal: false
  rule: That kind of Class E needs authorization.
  source: {doc: 14 CFR 107, locator: '107.41', keyTerms: [surface area of Class E]}
- id: 107-41-class-b-class-c
  categories: [drone]
  kind: legal
  prompt: You fly at 300 feet in Class G without contacting ATC.
  isLegal: true
  rule: Class G needs no ATC authorization.
  source: {doc: 14 CFR 107, locator: '107.41', keyTerms: ['Class B, Class C, or Class D']}
- id: 107-41-class-b
  categories: [drone]
  kind: legal
  prompt: You fly at 200 feet in Class G, under a Class B shelf that starts at 3,000 feet, with no authorization.
  isLegal: true
  rule: You are below the Class B, not in it.
  source: {doc: 14 CFR 107, locator: '107.41', keyTerms: [Class B]}
- id: 107-41-prior-authorization-from-air
  categories: [drone]
  kind: legal
  prompt: You launch in Class B while your authorization request is still pending.
  isLegal: false
  rule: The authorization must come first.
  source: {doc: 14 CFR 107, locator: '107.41', keyTerms: [prior authorization from Air Traffic Control]}
- id: 107-43-traffic-patterns
  categories: [drone]
  kind: legal
  prompt: At a Class G airport, your drone on final makes an airplane go around.
  isLegal: false
  rule: You may not interfere with any airport's operations.
  source: {doc: 14 CFR 107, locator: '107.43', keyTerms: [traffic patterns]}
- id: 107-43-heliport
  categories: [drone]
  kind: legal
  prompt: You hover by a hospital heliport, delaying an inbound helicopter.
  isLegal: false
  rule: The rule protects heliports too.
  source: {doc: 14 CFR 107, locator: '107.43', keyTerms: [heliport]}
- id: 107-43-interferes-with-operations
  categories: [drone]
  kind: legal
  prompt: You fly a mile from a quiet Class G airport, well clear of its traffic.
  isLegal: true
  rule: It is allowed as long as you do not interfere.
  source: {doc: 14 CFR 107, locator: '107.43', keyTerms: [interferes with operations]}
- id: 107-45-prohibited-or-restricted-areas
  categories: [drone]
  kind: legal
  prompt: You fly at treetop height in a prohibited area without permission.
  isLegal: false
  rule: You need the using or controlling agency's permission.
  source: {doc: 14 CFR 107, locator: '107.45', keyTerms: [prohibited or restricted areas]}
- id: 107-45-permission-from-the-using
  categories: [drone]
  kind: legal
  prompt: You fly in a restricted area with the controlling agency's permission.
  isLegal: true
  rule: With permission it is allowed.
  source: {doc: 14 CFR 107, locator: '107.45', keyTerms: [permission from the using or controlling agency]}
- id: 107-47-91-137
  categories: [drone]
  kind: legal
  prompt: With no approval, you film a wildfire from inside its temporary flight restriction.
  isLegal: false
  rule: Temporary flight restrictions apply to drones.
  source: {doc: 14 CFR 107, locator: '107.47', keyTerms: ['91.137']}
- id: 107-47-91-145
  categories: [drone]
  kind: legal
  prompt: You fly inside an air show's flight restriction, with the authorization that its NOTAM requires.
  isLegal: true
  rule: The restriction applies to drones, and you are meeting its terms.
  source: {doc: 14 CFR 107, locator: '107.47', keyTerms: ['91.145']}
- id: 107-39-directly-participating
  categories: [drone]
  kind: legal
  prompt: Your drone passes over your visual observer.
  isLegal: true
  rule: You may fly over people who are directly taking part.
  source: {doc: 14 CFR 107, locator: '107.39', keyTerms: [directly participating]}
- id: 107-39-covered-structure
  categories: [drone]
  kind: legal
  prompt: You fly over people who are under a solid roof.
  isLegal: true
  rule: People under protective cover may be overflown.
  source: {doc: 14 CFR 107, locator: '107.39', keyTerms: [covered structure]}
- id: 107-39-stationary-vehicle
  categories: [drone]
  kind: legal
  prompt: You fly over someone sitting inside a parked car with a solid roof.
  isLegal: true
  rule: A stationary vehicle that gives reasonable protection counts as cover.
  source: {doc: 14 CFR 107, locator: '107.39', keyTerms: [stationary vehicle]}
- id: 107-39-operational-categories
  categories: [drone]
  kind: legal
  prompt: Your drone fits no category. You hover over wedding guests who said that they do not mind.
  isLegal: false
  rule: Consent does not make them participants in the operation.
  source: {doc: 14 CFR 107, locator: '107.39', keyTerms: [operational categories]}
- id: 107-110-0-55-pounds
  categories: [drone]
  kind: number
  prompt: What is the most that a Category 1 drone may weigh?
  answer: 0.55
  distractors: [0.25, 1]
  unit: lb
  rule: At most 0.55 pounds, with everything attached.
  source: {doc: 14 CFR 107, locator: '107.110', keyTerms: [0.55 pounds]}
- id: 107-110-exposed-rotating-parts
  categories: [drone]
  kind: legal
  prompt: You fly a half-pound drone with bare blades that can cut skin over passers-by.
  isLegal: false
  rule: Category 1 allows no exposed parts that would cut skin.
  source: {doc: 14 CFR 107, locator: '107.110', keyTerms: [exposed rotating parts]}
- id: 107-110-otherwise-attached
  categories: [drone]
  kind: legal
  prompt: Guards that enclose the blades bring your drone to exactly 0.55 pounds. You fly it past a few people, overhead, as Category 1.
  isLegal: true
  rule: Category 1 allows 0.55 pounds or less, with everything attached.
  source: {doc: 14 CFR 107, locator: '107.110', keyTerms: [otherwise attached]}
- id: 107-110-category-1
  categories: [drone]
  kind: legal
  prompt: Your 0.5-pound drone with fully enclosed blades passes over a pedestrian.
  isLegal: true
  rule: It meets the Category 1 conditions.
  source: {doc: 14 CFR 107, locator: '107.110', keyTerms: [Category 1]}
- id: 107-110-open-air-assemblies
  categories: [drone]
  kind: legal
  prompt: You hover a Category 1 drone with standard Remote ID over a small outdoor concert, clear of any flight restriction.
  isLegal: true
  rule: With Remote ID, Category 1 may stay over an open-air assembly.
  source: {doc: 14 CFR 107, locator: '107.110', keyTerms: [open-air assemblies]}
- id: 107-115-labeled-as-eligible
  categories: [drone]
  kind: legal
  prompt: You fly over people as Category 2 with a drone that has no category label.
  isLegal: false
  rule: A Category 2 drone must be labeled.
  source: {doc: 14 CFR 107, locator: '107.115', keyTerms: [labeled as eligible]}
- id: 107-115-declaration-of-compliance
  categories: [drone]
  kind: legal
  prompt: You decide that your home-built drone is gentle enough and fly it as Category 2.
  isLegal: false
  rule: It must be on a declaration of compliance that the FAA has accepted.
  source: {doc: 14 CFR 107, locator: '107.115', keyTerms: [declaration of compliance]}
- id: 107-115-89-110
  categories: [drone]
  kind: legal
  prompt: You hover a listed, labeled Category 2 drone with standard Remote ID over an outdoor crowd.
  isLegal: true
  rule: Category 2 with Remote ID may stay over an open-air assembly.
  source: {doc: 14 CFR 107, locator: '107.115', keyTerms: ['89.110']}
- id: 107-120-11-foot-pounds
  categories: [drone]
  kind: number
  prompt: What impact energy sets the injury limit for Category 2?
  answer: 11
  distractors: [25, 55]
  unit: ft-lb
  rule: The benchmark is 11 foot-pounds.
  source: {doc: 14 CFR 107, locator: '107.120', keyTerms: [11 foot-pounds]}
- id: 107-130-25-foot-pounds
  categories: [drone]
  kind: number
  prompt: What impact energy sets the injury limit for Category 3?
  answer: 25
  distractors: [11, 55]
  unit: ft-lb
  rule: The benchmark is 25 foot-pounds.
  source: {doc: 14 CFR 107, locator: '107.130', keyTerms: [25 foot-pounds]}
- id: 107-125-open-air-assemblies
  categories: [drone]
  kind: legal
  prompt: You cross an outdoor festival crowd with a Category 3 drone.
  isLegal: false
  rule: Category 3 may never fly over an open-air assembly.
  source: {doc: 14 CFR 107, locator: '107.125', keyTerms: [open-air assemblies]}
- id: 107-125-restricted-access-site
  categories: [drone]
  kind: legal
  prompt: You fly a listed, labeled Category 3 drone over a few workers on a closed site, all of whom have been told.
  isLegal: true
  rule: That is allowed on a closed site where everyone is on notice.
  source: {doc: 14 CFR 107, locator: '107.125', keyTerms: [restricted-access site]}
- id: 107-125-sustained-flight
  categories: [drone]
  kind: legal
  prompt: In a public park, your listed, labeled Category 3 drone passes once over a lone walker without stopping.
  isLegal: true
  rule: Outside a closed site, Category 3 may pass over a person but not stay overhead.
  source: {doc: 14 CFR 107, locator: '107.125', keyTerms: [sustained flight]}
- id: 107-140-airworthiness-certificate
  categories: [drone]
  kind: legal
  prompt: You fly over people as Category 4, with an airworthiness certificate whose operating limitations allow it.
  isLegal: true
  rule: Category 4 rests on an airworthiness certificate and its limitations.
  source: {doc: 14 CFR 107, locator: '107.140', keyTerms: [airworthiness certificate]}
- id: 107-145-sustained-flight-over-moving
  categories: [drone]
  kind: legal
  prompt: On a closed site where every driver has been told, you follow a moving truck from directly above with a Category 2 drone.
  isLegal: true
  rule: On a closed site with everyone on notice, sustained flight over moving vehicles is allowed.
  source: {doc: 14 CFR 107, locator: '107.145', keyTerms: [sustained flight over moving vehicles]}
- id: 107-145-moving-vehicle
  categories: [drone]
  kind: legal
  prompt: Your Category 1 drone crosses briefly over a road with moving cars.
  isLegal: true
  rule: A category drone may cross if the flight over them is not sustained.
  source: {doc: 14 CFR 107, locator: '107.145', keyTerms: [moving vehicle]}
- id: 107-145-inside-a-moving-vehicle
  categories: [drone]
  kind: legal
  prompt: With no waiver, your drone, which fits no category, crosses over moving cars.
  isLegal: false
  rule: Flight over people in moving vehicles needs one of the four categories.
  source: {doc: 14 CFR 107, locator: '107.145', keyTerms: [inside a moving vehicle]}
- id: 107-200-may-deviate
  categories: [drone]
  kind: legal
  prompt: You fly beyond line of sight within the terms of your waiver.
  isLegal: true
  rule: A waiver lets you deviate as far as it specifies.
  source: {doc: 14 CFR 107, locator: '107.200', keyTerms: [May deviate]}
- id: 107-200-conditions-or-limitations
  categories: [drone]
  kind: legal
  prompt: Your waiver requires at least two observers. You use three and meet its other terms.
  isLegal: true
  rule: You have met every condition of the waiver.
  source: {doc: 14 CFR 107, locator: '107.200', keyTerms: [conditions or limitations]}
- id: 107-205-carriage-of-property-of
  categories: [drone]
  kind: legal
  prompt: You use a Part 107 line-of-sight waiver to deliver customers' parcels for pay.
  isLegal: false
  rule: That waiver is never issued for carrying others' property for hire.
  source: {doc: 14 CFR 107, locator: '107.205', keyTerms: [carriage of property of another]}
- id: 107-205-multiple-small-unmanned-aircraft
  categories: [drone]
  kind: legal
  prompt: You fly a 50-drone light show under a waiver that covers it.
  isLegal: true
  rule: The one-drone rule can be waived.
  source: {doc: 14 CFR 107, locator: '107.205', keyTerms: [multiple small unmanned aircraft]}
- id: 89-110-as-soon-as-practicable
  categories: [drone]
  kind: legal
  prompt: Your drone warns that Remote ID has stopped. You fly it straight to the nearest safe spot and land.
  isLegal: true
  rule: When the broadcast stops, land as soon as practicable.
  source: {doc: 14 CFR 89, locator: '89.110', keyTerms: [as soon as practicable]}
- id: 89-110-have-not-been-disabled
  categories: [drone]
  kind: legal
  prompt: You disable your drone's Remote ID for privacy.
  isLegal: false
  rule: Remote ID must not be disabled.
  source: {doc: 14 CFR 89, locator: '89.110', keyTerms: [have not been disabled]}
- id: 89-110-from-takeoff-to-shutdown
  categories: [drone]
  kind: legal
  prompt: You turn Remote ID on only once the drone is above 100 feet.
  isLegal: false
  rule: It must broadcast from takeoff to shutdown.
  source: {doc: 14 CFR 89, locator: '89.110', keyTerms: [From takeoff to shutdown]}
- id: 89-115-broadcast-module
  categories: [drone]
  kind: legal
  prompt: You fly an older drone in sight with a working, compliant Remote ID module that is listed on its registration.
  isLegal: true
  rule: A broadcast module is an accepted way to comply.
  source: {doc: 14 CFR 89, locator: '89.115', keyTerms: [broadcast module]}
- id: 89-115-prior-to-takeoff
  categories: [drone]
  kind: legal
  prompt: You launch without checking that your Remote ID module works.
  isLegal: false
  rule: Confirm that the module is working before takeoff.
  source: {doc: 14 CFR 89, locator: '89.115', keyTerms: [Prior to takeoff]}
- id: 89-125-cannot-be-used-to
  categories: [drone]
  kind: legal
  prompt: You rely on ADS-B Out in place of Remote ID.
  isLegal: false
  rule: ADS-B Out does not satisfy the Remote ID rule.
  source: {doc: 14 CFR 89, locator: '89.125', keyTerms: [cannot be used to comply]}
