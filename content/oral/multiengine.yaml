courses: [multiengine]
questions:
  - id: oral-engine-critical-conventional-twin
    acsCodes: [CA.X.B.K1]
    source: {doc: FAA-H-8083-3C, locator: 13-23, keyTerms: [critical engine]}
    question: Which engine is critical on a conventional twin, and why?
    keyPoints:
      - text: The left engine is critical.
        phrases: [left]
      - text: P-factor gives the right engine's descending blade a longer arm.
        phrases: [p-factor, descending blade, arm, pfactor]
    followUp: Which side, and which propeller effect explains it?
  - id: oral-counter-rotating-propellers-change
    acsCodes: [CA.X.B.K1]
    source: {doc: FAA-H-8083-3C, locator: 13-23, keyTerms: [counter-rotating]}
    question: What do counter-rotating propellers change?
    keyPoints:
      - text: Neither engine is more critical than the other.
        phrases: [neither critical, eliminate, same, equal, remove]
    followUp: Which engine is critical then?
  - id: oral-happens-vmc-as-normally
    acsCodes: [CA.X.B.K1]
    source: {doc: FAA-H-8083-3C, locator: 13-23, keyTerms: [decreases with altitude]}
    question: What happens to Vmc as a normally aspirated twin climbs, and why?
    keyPoints:
      - text: Vmc decreases with altitude.
        phrases: [decreases, lower, drop]
      - text: The operating engine makes less power.
        phrases: [power, thrust]
    followUp: What happens to the good engine's output?
  - id: oral-aft-cg-affect-vmc
    acsCodes: [CA.X.B.K1]
    source: {doc: FAA-H-8083-3C, locator: 13-23, keyTerms: [moved aft]}
    question: How does an aft CG affect Vmc, and why?
    keyPoints:
      - text: Vmc increases.
        phrases: [increases, higher]
      - text: The rudder's arm is shorter.
        phrases: [arm, leverage, less effective]
    followUp: What happens to the rudder's leverage?
  - id: oral-bank-affect-vmc
    acsCodes: [CA.X.B.K1]
    source: {doc: FAA-H-8083-3C, locator: 13-23, keyTerms: [angle of bank]}
    question: How does bank affect Vmc?
    keyPoints:
      - text: Bank up to 5 degrees toward the operating engine.
        phrases: [operating, good, operative, live, working]
      - text: That lowers Vmc, which can rise more than 3 knots for each degree toward wings-level.
        phrases: [lowers, decrease, 3 knots]
    followUp: Which way do you bank, and what does wings-level cost you?
  - id: oral-blue-line-airspeed-indicator
    acsCodes: [CA.X.A.K2]
    source: {doc: FAA-H-8083-3C, locator: 13-1, keyTerms: [blue radial line]}
    question: What does the blue line on the airspeed indicator mark?
    keyPoints:
      - text: It marks the best rate of climb.
        phrases: [rate, vy]
      - text: It applies with one engine inoperative.
        phrases: [one engine, single engine, oei, engine out]
    followUp: Best what, and on how many engines?
  - id: oral-vsse
    acsCodes: [CA.X.A.K2]
    source: {doc: FAA-H-8083-3C, locator: 13-1, keyTerms: ['safe, intentional']}
    question: What is Vsse?
    keyPoints:
      - text: It is the minimum speed at which to fail an engine intentionally.
        phrases: [intentionally, deliberately, purpose, simulate, training]
    followUp: It is the minimum speed for doing what?
  - id: oral-much-climb-performance-light
    acsCodes: [CA.X.A.K2]
    source: {doc: FAA-H-8083-3C, locator: 13-1, keyTerms: [80 to 90 percent]}
    question: How much climb performance does a light twin lose with one engine out?
    keyPoints:
      - text: It loses 80 to 90 percent.
        phrases: ['80', '90']
    followUp: It loses half its power. How much of its climb?
  - id: oral-single-engine-service-ceiling
    acsCodes: [CA.X.A.K2]
    source: {doc: FAA-H-8083-3C, locator: 13-10, keyTerms: [single-engine service ceiling]}
    question: What is the single-engine service ceiling?
    keyPoints:
      - text: It is where the climb on one engine falls to 50 feet per minute.
        phrases: ['50']
    followUp: What rate of climb is left there?
  - id: oral-engine-fails-above-single
    acsCodes: [CA.X.A.K2]
    source: {doc: FAA-H-8083-3C, locator: 13-34, keyTerms: [drift down]}
    question: An engine fails above the single-engine absolute ceiling. What do you do?
    keyPoints:
      - text: Hold Vyse.
        phrases: [vyse]
      - text: The airplane will drift down toward that ceiling.
        phrases: [drift, descend, sink, lose altitude]
    followUp: Which speed do you hold, and what will the airplane do?
  - id: oral-accelerate-stop-distance
    acsCodes: [CA.IX.F.K3]
    source: {doc: FAA-H-8083-3C, locator: 13-10, keyTerms: [Accelerate-stop distance]}
    question: What is accelerate-stop distance?
    keyPoints:
      - text: You accelerate to a specified speed and an engine fails.
        phrases: [fails, failure, lose engine, abort, reject]
      - text: It is the runway needed to come to a complete stop.
        phrases: [complete, full stop, brake, runway stop, then stop]
    followUp: What happens at the specified speed, and how does the run end?
  - id: oral-accelerate-go-distance
    acsCodes: [CA.IX.F.K3]
    source: {doc: FAA-H-8083-3C, locator: 13-10, keyTerms: [Accelerate-go distance]}
    question: What is accelerate-go distance?
    keyPoints:
      - text: It is the distance to continue after an engine failure and climb to 50 feet.
        phrases: ['50']
    followUp: After the failure you continue. To what height?
  - id: oral-identify-failed-engine
    acsCodes: [CA.IX.F.K4]
    source: {doc: FAA-H-8083-3C, locator: 13-32, keyTerms: [dead foot]}
    question: How do you identify the failed engine?
    keyPoints:
      - text: The idle foot is on the side of the dead engine.
        phrases: [foot, leg, rudder]
    followUp: What are your feet telling you?
  - id: oral-engine-fails-just-after
    acsCodes: [CA.IX.F.K4]
    source: {doc: FAA-H-8083-3C, locator: 13-30, keyTerms: [close both throttles]}
    question: An engine fails just after liftoff with the gear still down. What do you do?
    keyPoints:
      - text: Close both throttles.
        phrases: [close throttles, idle, power off, cut power]
      - text: Land on the remaining runway or overrun.
        phrases: [land, straight ahead]
    followUp: What do you do with the throttles, and where do you go?
  - id: oral-fly-zero-sideslip-one
    acsCodes: [CA.X.A.K4]
    source: {doc: FAA-H-8083-3C, locator: 13-27, keyTerms: [zero sideslip]}
    question: How do you fly zero sideslip on one engine?
    keyPoints:
      - text: Bank about 2 degrees.
        phrases: ['2', slight, shallow, '1.5', '2.5']
      - text: Bank toward the operating engine.
        phrases: [operating, good, operative, live, increase dead]
      - text: Hold the ball a third to a half out toward that engine.
        phrases: [ball]
    followUp: How much bank, which way, and where is the ball?
  - id: oral-feather-failed-engine-propeller
    acsCodes: [CA.X.A.K4]
    source: {doc: FAA-H-8083-3C, locator: 13-3, keyTerms: [feathering]}
    question: Why do you feather a failed engine's propeller?
    keyPoints:
      - text: Feathering stops it edge-on and minimizes drag.
        phrases: [drag]
    followUp: What does a windmilling propeller cost you?
  - id: oral-feather-before-rpm-falls
    acsCodes: [CA.X.A.K5]
    source: {doc: FAA-H-8083-3C, locator: 13-3, keyTerms: [800 rpm]}
    question: Why must you feather before the rpm falls too far?
    keyPoints:
      - text: Anti-feathering lock pins engage and block it.
        phrases: [pins, lock, latch]
      - text: That happens below about 800 rpm.
        phrases: ['800']
    followUp: What engages, and at about what rpm?
  - id: oral-unfeathering-accumulator
    acsCodes: [CA.X.A.K5]
    source: {doc: FAA-H-8083-3C, locator: 13-3, keyTerms: [unfeathering accumulator]}
    question: What does an unfeathering accumulator do?
    keyPoints:
      - text: It stores oil under pressure.
        phrases: [oil]
      - text: That drives the blades out of feather for a restart without the starter.
        phrases: [restart, start, windmill, out feather]
    followUp: What does it store, and what is that for?
  - id: oral-fuel-crossfeed
    acsCodes: [CA.I.G.K1e]
    source: {doc: FAA-H-8083-3C, locator: 13-7, keyTerms: [crossfeed]}
    question: What is fuel crossfeed for?
    keyPoints:
      - text: An engine draws from the opposite wing's tank.
        phrases: [opposite, other]
      - text: It extends range on one engine.
        phrases: [range, endurance, single engine, 1 engine, balance, oei, engine fail]
    followUp: Which tank does the engine draw from, and when do you want that?
  - id: oral-combustion-heater-work-protects
    acsCodes: [CA.I.G.K1i]
    source: {doc: FAA-H-8083-3C, locator: 13-8, keyTerms: [combustion heater]}
    question: How does a combustion heater work, and what protects it?
    keyPoints:
      - text: It burns gasoline to heat the cabin air.
        phrases: [gasoline, fuel, gas]
      - text: A thermal switch shuts it off when it overheats.
        phrases: [thermal, overheat, overtemperature, temperature]
    followUp: What does it burn, and what if it gets too hot?
  - id: oral-yaw-damper-move-should
    acsCodes: [CA.I.G.K1g]
    source: {doc: FAA-H-8083-3C, locator: 13-8, keyTerms: [yaw damper]}
    question: What does a yaw damper move, and when should it be off?
    keyPoints:
      - text: It moves the rudder.
        phrases: [rudder]
      - text: It should be off for takeoff and landing.
        phrases: [takeoff, landing]
    followUp: Which control surface, and in which phases?
  - id: oral-zero-fuel-weight-limited
    acsCodes: [CA.I.F.K2e]
    source: {doc: FAA-H-8083-3C, locator: 13-12, keyTerms: [zero fuel weight]}
    question: What is zero fuel weight, and why is it limited?
    keyPoints:
      - text: Any weight above it must be usable fuel.
        phrases: [usable, not fuel, only fuel, payload]
      - text: It limits the load on the wing spars.
        phrases: [wing, spar]
    followUp: What must any extra weight be, and which part does that protect?
  - id: oral-go-around-one-engine
    acsCodes: [CA.IX.G.K4]
    source: {doc: FAA-H-8083-3C, locator: 13-34, keyTerms: [single-engine go-around]}
    question: Can you go around on one engine with gear and flaps down?
    keyPoints:
      - text: Most light twins cannot climb like that, so you are committed to land.
        phrases: [committed, not climb, not possible, must land, not go around, not performance]
    followUp: What does that mean once you are on final?
  - id: oral-stall-asymmetric-thrust-so
    acsCodes: [CA.X.B.K3]
    source: {doc: FAA-H-8083-3C, locator: 13-18, keyTerms: [approved for spins]}
    question: Why is a stall with asymmetric thrust so dangerous in a twin?
    keyPoints:
      - text: The yaw can start a spin.
        phrases: [spin]
      - text: Twins are not approved for spins and recover poorly.
        phrases: [recover, not recover, recovery, unrecoverable, not approved]
    followUp: What does the yaw start, and how well do twins recover?
