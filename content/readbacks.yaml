# ATC calls for readback practice. The app fills each {placeholder} from the chosen airport and
# leaves out a call whose placeholders or facility the airport lacks.
#
# An element is read back correctly when any of its `accept` phrases occurs. Matching ignores
# case, punctuation and small words such as "of", "to" and "runway".

elements:
  runway: { say: 'runway {runway}', accept: ['{runway}'] }
  taxiRoute: { say: 'via {taxiway}', accept: ['{taxiway}'], isOptional: true }
  longTaxiRoute: { say: 'via {taxiway}, {otherTaxiway}', accept: ['{taxiway} {otherTaxiway}'], isOptional: true }
  holdShort: { say: 'hold short of runway {runway}', accept: ['hold short {runway}'] }
  holdShortOther: { say: 'hold short of runway {otherRunway}', accept: ['hold short {otherRunway}'] }
  holdShortTaxiway: { say: 'hold short of {otherTaxiway}', accept: ['hold short {otherTaxiway}'] }
  crossRunway: { say: 'cross runway {runway}', accept: ['cross {runway}'] }
  crossOther: { say: 'cross runway {otherRunway}', accept: ['cross {otherRunway}'] }
  holdPosition: { say: 'holding position', accept: ['hold'] }
  takeoff: { say: 'cleared for takeoff', accept: ['cleared takeoff'] }
  cancelTakeoff: { say: 'takeoff clearance canceled', accept: ['cancel', 'abort', 'stop'] }
  lineUp: { say: 'line up and wait', accept: ['line up wait'] }
  intersection: { say: 'at {taxiway}', accept: ['{taxiway}'] }
  runwayHeading: { say: 'runway heading', accept: ['heading', 'straight'] }
  closedTraffic: { say: '{turn} closed traffic', accept: ['{turn} closed', '{turn} traffic'] }
  clearanceLimit: { say: 'cleared to {destination} airport', accept: ['{destination}'] }
  asFiled: { say: 'as filed', accept: ['filed'] }
  radarVectors: { say: 'radar vectors', accept: ['vectors'] }
  maintainVfr: { say: 'maintain VFR', accept: ['VFR'] }
  turn: { say: '{turn} turn', accept: ['{turn}'] }
  heading: { say: 'heading {heading}', accept: ['heading {heading}', '{heading}'] }
  interceptHeading: { say: 'heading {interceptHeading}', accept: ['{interceptHeading}'] }
  altitude: { say: 'maintain {altitude}', accept: ['{altitude}'] }
  climb: { say: 'climb and maintain {higherAltitude}', accept: ['{higherAltitude}'] }
  descent: { say: 'descend and maintain {altitude}', accept: ['{altitude}'] }
  expectAltitude: { say: 'expect {higherAltitude} in one zero minutes', accept: ['expect {higherAltitude}', '{higherAltitude} 10'] }
  squawk: { say: 'squawk {squawk}', accept: ['{squawk}'] }
  altimeter: { say: 'altimeter {altimeter}', accept: ['{altimeter}'], isOptional: true }
  speed: { say: '{speed} knots', accept: ['{speed}'] }
  voidTime: { say: 'void if not off by {time}', accept: ['{time}'] }
  holdForRelease: { say: 'hold for release', accept: ['hold release'] }
  direct: { say: 'direct {fix}', accept: ['{fix}'] }
  crossFix: { say: 'cross {fix} at or above {fixAltitude}', accept: ['above {fixAltitude}'] }
  untilEstablished: { say: 'maintain {fixAltitude} until established', accept: ['{fixAltitude}'] }
  approach: { say: 'cleared {approachType} runway {approachRunway}', accept: ['cleared {approachType} {approachRunway}', 'cleared {approachType} approach {approachRunway}'] }
  expectApproach: { say: 'expect {approachType} runway {approachRunway}', accept: ['{approachType} {approachRunway}'] }
  visual: { say: 'cleared visual approach', accept: ['cleared visual'] }
  land: { say: 'cleared to land', accept: ['cleared land'] }
  option: { say: 'cleared for the option', accept: ['cleared option'] }
  goAround: { say: 'going around', accept: ['go around'] }
  holdSide: { say: 'hold {holdSide}', accept: ['{holdSide}'] }
  holdFix: { say: 'of {fix}', accept: ['{fix}'] }
  radial: { say: 'on the {radial} radial', accept: ['{radial}'] }
  inboundCourse: { say: 'on the {inboundCourse} course', accept: ['{inboundCourse}'] }
  leftTurns: { say: 'left turns', accept: ['left'] }
  legLength: { say: '{legLength} mile legs', accept: ['{legLength} mile', '{legLength} NM'] }
  furtherClearance: { say: 'expect further clearance {time}', accept: ['{time}'] }
  groundFrequency: { say: 'ground {groundFrequency}', accept: ['{groundFrequency}'] }
  towerFrequency: { say: 'tower {towerFrequency}', accept: ['{towerFrequency}'] }
  departureFrequency: { say: 'departure {departureFrequency}', accept: ['{departureFrequency}'] }
  approachFrequency: { say: 'approach {approachFrequency}', accept: ['{approachFrequency}'] }
  centerFrequency: { say: 'center {centerFrequency}', accept: ['{centerFrequency}'] }
  advisoryFrequency: { say: 'changing to advisory', accept: ['advisory', 'frequency change'] }

patterns:
  - category: taxi
    facility: ground
    call: 'runway {runway}, taxi via {taxiway}'
    readback: [runway, taxiRoute]
  - category: taxi
    facility: ground
    call: 'runway {runway}, taxi via {taxiway}, {otherTaxiway}'
    readback: [runway, longTaxiRoute]
  - category: taxi
    facility: ground
    call: 'runway {runway}, taxi via {taxiway}, hold short of runway {otherRunway}'
    readback: [runway, taxiRoute, holdShortOther]
  - category: taxi
    facility: ground
    call: 'runway {runway}, taxi via {taxiway}, cross runway {otherRunway}'
    readback: [runway, taxiRoute, crossOther]
  - category: taxi
    facility: ground
    call: 'runway {runway}, taxi via {taxiway}, hold short of {otherTaxiway}'
    readback: [runway, taxiRoute, holdShortTaxiway]
  - category: taxi
    facility: ground
    call: 'taxi to parking via {taxiway}, hold short of runway {runway}'
    readback: [taxiRoute, holdShort]
  - category: taxi
    facility: ground
    call: 'cross runway {runway} at {taxiway}, taxi to parking'
    readback: [crossRunway]
  - category: taxi
    facility: ground
    call: 'hold position, traffic on {taxiway}'
    readback: [holdPosition]
  - category: takeoff
    facility: tower
    call: 'runway {runway}, cleared for takeoff'
    readback: [runway, takeoff]
  - category: takeoff
    facility: tower
    call: 'hold short of runway {runway}, landing traffic'
    readback: [holdShort]
  - category: takeoff
    facility: tower
    call: 'runway {runway}, line up and wait'
    readback: [runway, lineUp]
  - category: takeoff
    facility: tower
    call: 'fly runway heading, runway {runway}, cleared for takeoff'
    readback: [runwayHeading, runway, takeoff]
  - category: takeoff
    facility: tower
    call: 'turn {turn} heading {heading}, runway {runway}, cleared for takeoff'
    readback: [turn, heading, runway, takeoff]
  - category: takeoff
    facility: tower
    call: 'runway {runway} at {taxiway}, cleared for takeoff'
    readback: [runway, intersection, takeoff]
  - category: takeoff
    facility: tower
    call: '{turn} closed traffic approved, runway {runway}, cleared for takeoff'
    readback: [closedTraffic, runway, takeoff]
  - category: takeoff
    facility: tower
    call: 'cancel takeoff clearance, traffic on the runway'
    readback: [cancelTakeoff]
  - category: clearance
    facility: clearance
    call: 'cleared to {destination} airport as filed, maintain {altitude}, squawk {squawk}'
    readback: [clearanceLimit, asFiled, altitude, squawk]
  - category: clearance
    facility: clearance
    call: 'cleared to {destination} airport as filed, maintain {altitude}, expect {higherAltitude} one zero minutes after departure, departure frequency {departureFrequency}, squawk {squawk}'
    readback: [clearanceLimit, asFiled, altitude, expectAltitude, departureFrequency, squawk]
  - category: clearance
    facility: clearance
    call: 'cleared to {destination} airport via radar vectors, fly heading {heading}, maintain {altitude}, departure frequency {departureFrequency}, squawk {squawk}'
    readback: [clearanceLimit, radarVectors, heading, altitude, departureFrequency, squawk]
  - category: clearance
    facility: clearance
    call: 'cleared to {destination} airport via direct {fix}, then as filed, maintain {altitude}, squawk {squawk}'
    readback: [clearanceLimit, direct, asFiled, altitude, squawk]
  - category: clearance
    facility: clearance
    call: 'cleared to {destination} airport as filed, maintain {altitude}, squawk {squawk}, hold for release'
    readback: [clearanceLimit, asFiled, altitude, squawk, holdForRelease]
  - category: clearance
    facility: clearance
    call: 'released for departure, clearance void if not off by {time}'
    readback: [voidTime]
  - category: clearance
    facility: clearance
    call: 'amend your altitude, maintain {altitude}, expect {higherAltitude} one zero minutes after departure'
    readback: [altitude, expectAltitude]
  - category: vectors
    facility: radar
    call: 'fly heading {heading}'
    readback: [heading]
  - category: vectors
    facility: radar
    call: 'turn {turn} heading {heading}, vector for traffic'
    readback: [turn, heading]
  - category: vectors
    facility: radar
    call: 'radar contact, climb and maintain {higherAltitude}'
    readback: [climb]
  - category: vectors
    facility: radar
    call: 'turn {turn} heading {heading}, descend and maintain {altitude}'
    readback: [turn, heading, descent]
  - category: vectors
    facility: radar
    call: 'descend and maintain {altitude}, altimeter {altimeter}'
    readback: [descent, altimeter]
  - category: vectors
    facility: radar
    call: 'proceed direct {fix}, maintain {altitude}'
    readback: [direct, altitude]
  - category: vectors
    facility: radar
    call: 'fly heading {heading}, maintain {speed} knots'
    readback: [heading, speed]
  - category: vectors
    facility: radar
    call: 'squawk {squawk}, maintain VFR'
    readback: [squawk, maintainVfr]
  - category: approach
    facility: radar
    call: 'turn {turn} heading {interceptHeading}, maintain {fixAltitude} until established, cleared {approachType} runway {approachRunway} approach'
    readback: [turn, interceptHeading, untilEstablished, approach]
  - category: approach
    facility: radar
    call: 'cross {fix} at or above {fixAltitude}, cleared {approachType} runway {approachRunway} approach'
    readback: [crossFix, approach]
  - category: approach
    facility: radar
    call: 'fly heading {heading}, expect {approachType} runway {approachRunway} approach'
    readback: [heading, expectApproach]
  - category: approach
    facility: radar
    call: 'cleared visual approach runway {runway}'
    readback: [visual, runway]
  - category: approach
    facility: tower
    call: 'runway {runway}, cleared to land'
    readback: [runway, land]
  - category: approach
    facility: tower
    call: 'runway {runway}, cleared for the option'
    readback: [runway, option]
  - category: approach
    facility: tower
    call: 'go around, fly runway heading, maintain {altitude}'
    readback: [goAround, runwayHeading, altitude]
  - category: hold
    facility: radar
    call: 'hold {holdSide} of the VOR on the {radial} radial, expect further clearance {time}'
    readback: [holdSide, radial, furtherClearance]
  - category: hold
    facility: radar
    call: 'hold {holdSide} of the VOR on the {radial} radial, left turns, maintain {altitude}, expect further clearance {time}'
    readback: [holdSide, radial, leftTurns, altitude, furtherClearance]
  - category: hold
    facility: radar
    call: 'hold {holdSide} of {fix} on the {inboundCourse} course, {legLength} mile legs, expect further clearance {time}'
    readback: [holdSide, holdFix, inboundCourse, legLength, furtherClearance]
  - category: hold
    facility: radar
    call: 'cleared to {fix}, hold {holdSide} on the {inboundCourse} course, left turns, maintain {altitude}, expect further clearance {time}'
    readback: [holdSide, holdFix, inboundCourse, leftTurns, altitude, furtherClearance]
  - category: hold
    facility: radar
    call: 'descend and maintain {altitude} in the hold, expect further clearance {time}'
    readback: [descent, furtherClearance]
  - category: frequency
    facility: tower
    call: 'contact ground {groundFrequency}'
    readback: [groundFrequency]
  - category: frequency
    facility: tower
    call: 'turn {turn} at {taxiway}, hold short of runway {otherRunway}, contact ground {groundFrequency}'
    readback: [turn, holdShortOther, groundFrequency]
  - category: frequency
    facility: ground
    call: 'monitor tower {towerFrequency}'
    readback: [towerFrequency]
  - category: frequency
    facility: tower
    call: 'contact departure {departureFrequency}'
    readback: [departureFrequency]
  - category: frequency
    facility: tower
    call: 'fly heading {heading}, contact center {centerFrequency}'
    readback: [heading, centerFrequency]
  - category: frequency
    facility: radar
    call: 'contact tower {towerFrequency}'
    readback: [towerFrequency]
  - category: frequency
    facility: radar
    call: 'maintain {altitude}, contact approach {approachFrequency}'
    readback: [altitude, approachFrequency]
  - category: frequency
    facility: radar
    call: 'radar service terminated, change to advisory frequency approved'
    readback: [advisoryFrequency]
