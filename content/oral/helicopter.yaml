questions:
  - id: oral-normal-approach-controls-angle
    acsCodes: [PH.V.B.K3, CH.V.B.K3, HI.VIII.B.K3, ATH.VI.A]
    source: {doc: FAA-H-8083-21B, locator: 9-19, keyTerms: [collective controls the angle, brisk walk]}
    question: On a normal approach, what controls the angle and what controls closure?
    keyPoints:
      - text: Collective holds the angle.
        phrases: [collective angle, collective descent]
      - text: Cyclic controls the rate of closure.
        phrases: [cyclic closure, cyclic speed, cyclic airspeed]
    followUp: Take the two controls one at a time.
  - id: oral-main-hazard-steep-approach
    acsCodes: [PH.V.D.K2, ATH.VI.A, CH.V.D.K2, HI.VIII.D.K2]
    source: {doc: FAA-H-8083-21B, locator: 10-5, keyTerms: [steep approach, vortex ring state]}
    question: What is the main hazard of a steep approach, and how do you avoid it?
    keyPoints:
      - text: The hazard is vortex ring state.
        phrases: [vortex ring state, vortex ring]
      - text: Once slow, keep the descent under 300 feet per minute.
        phrases: ['300']
    followUp: What can you settle into, and what descent rate keeps you out?
  - id: oral-would-make-running-landing
    acsCodes: [PH.V.H.K1, ATH.VI.A, CH.V.F.K1, HI.VIII.F.K1]
    source: {doc: FAA-H-8083-21B, locator: 10-6, keyTerms: [shallow approach and running landing]}
    question: When would you make a running landing?
    keyPoints:
      - text: Use it when you lack the power to hover.
        phrases: [power, not hover, not power, density altitude, heavy]
    followUp: What are you short of?
  - id: oral-engine-quits-cruise-first
    acsCodes: [PH.VIII.B.K1, CH.VIII.B.K1, HI.XI.B.K1, ATH.IV.C]
    source: {doc: FAA-H-8083-21B, locator: 11-3, keyTerms: ['down collective, aft cyclic']}
    question: The engine quits in cruise. What are your first control inputs?
    keyPoints:
      - text: Lower the collective.
        phrases: [lower collective, down collective, drop collective]
      - text: Ease the cyclic aft.
        phrases: [cyclic aft, cyclic back]
      - text: Trim with pedal.
        phrases: [pedal]
    followUp: Take the collective, the cyclic and the pedals in turn.
  - id: oral-autorotation-control-rotor-rpm
    acsCodes: [PH.VI.B.K2, CH.VI.B.K2, HI.X.B.K3, ATH.IV.C]
    source: {doc: FAA-H-8083-21B, locator: 11-2, keyTerms: [Use collective pitch control to manage rotor rpm]}
    question: In an autorotation, how do you control rotor rpm and airspeed?
    keyPoints:
      - text: Collective manages rotor rpm.
        phrases: [collective rpm]
      - text: Cyclic manages airspeed.
        phrases: [cyclic airspeed, cyclic speed]
    followUp: Which control does each job?
  - id: oral-finish-autorotation-ground
    acsCodes: [PH.VI.B.K1, CH.VI.B.K1, HI.X.B.K2, ATH.IV.C]
    source: {doc: FAA-H-8083-21B, locator: 11-4, keyTerms: [begin the flare, cushion]}
    question: How do you finish an autorotation to the ground?
    keyPoints:
      - text: Flare to cut speed and sink.
        phrases: [flare]
      - text: Level the helicopter.
        phrases: [level]
      - text: Cushion the touchdown with collective.
        phrases: [collective, cushion]
    followUp: There are three steps after the glide.
  - id: oral-look-high-reconnaissance
    acsCodes: [PH.V.F.K3, ATH.VII.A, CH.IX.A.K3, HI.XII.A.K4]
    source: {doc: FAA-H-8083-21B, locator: 10-2, keyTerms: [high reconnaissance, low reconnaissance]}
    question: What do you look for in a high reconnaissance?
    keyPoints:
      - text: Find the wind.
        phrases: [wind]
      - text: Find the obstacles.
        phrases: [obstacles, wire, obstruction]
      - text: Choose a touchdown point and a way out.
        phrases: [out, departure, escape, touchdown, exit, takeoff]
    followUp: Think about the air, what you could hit, and leaving again.
  - id: oral-priority-leaving-pinnacle
    acsCodes: [PH.V.G.K2, ATH.VII.A, CH.IX.B.K2, HI.XII.B.K2]
    source: {doc: FAA-H-8083-21B, locator: 10-11, keyTerms: [airspeed over altitude, leeward]}
    question: What is your priority when leaving a pinnacle?
    keyPoints:
      - text: Gain airspeed before altitude.
        phrases: [airspeed, speed]
    followUp: You already have height. What do you need?
  - id: oral-category-assure-category-b
    acsCodes: [ATH.III.C]
    source: {doc: 14 CFR 1, locator: '1.1', keyTerms: [critical engine failure concept, stay-up ability]}
    question: What does Category A assure that Category B does not?
    keyPoints:
      - text: After an engine failure you can land safely or continue the flight.
        phrases: [continue, fly on, fly away, keep flying, stay up]
    followUp: What can you count on after an engine fails?
  - id: oral-one-engine-twin-fails
    acsCodes: [ATH.IV.B]
    source: {doc: FAA-S-8081-20A, locator: IV.B, keyTerms: [identifies and verifies, acceptable operating limits]}
    question: One engine of your twin fails. What do you do?
    keyPoints:
      - text: Keep control of the helicopter.
        phrases: [control, rpm, fly]
      - text: Identify and verify the failed engine.
        phrases: [verify, confirm, identify]
      - text: Secure it by the checklist.
        phrases: [secure, checklist, shut]
    followUp: What comes first, and what do you do before shutting it down?
  - id: oral-carburetor-ice-go-unnoticed
    acsCodes: [PH.I.G.K1k, CH.I.G.K1k, HI.II.F.K1k, ATH.I.A]
    source: {doc: FAA-H-8083-21B, locator: 4-14, keyTerms: [governor may mask, yellow arc]}
    question: Why can carburetor ice go unnoticed in a helicopter?
    keyPoints:
      - text: The governor hides the power loss.
        phrases: [governor]
      - text: Watch the carburetor air temperature and use heat.
        phrases: [temperature, heat, gauge]
    followUp: What keeps the rpm steady, and which gauge helps?
  - id: oral-happens-hydraulics-fail
    acsCodes: [PH.I.G.K1e, CH.I.G.K1e, HI.II.F.K1e, ATH.I.A]
    source: {doc: FAA-H-8083-21B, locator: 4-16, keyTerms: [servos, main rotor transmission]}
    question: What happens when the hydraulics fail?
    keyPoints:
      - text: The controls become very heavy.
        phrases: [heavy, stiff, hard, force]
    followUp: How do the controls feel?
  - id: oral-collective
    acsCodes: [PH.I.G.K1a, HI.II.E.K2, CH.I.G.K1a, ATH.I.A]
    source: {doc: FAA-H-8083-21B, locator: 3-2, keyTerms: [primary control for manifold pressure]}
    question: What does the collective do?
    keyPoints:
      - text: It changes the blade pitch.
        phrases: [pitch, angle]
      - text: It acts on all blades together.
        phrases: [all, every, equally, simultaneously, both]
    followUp: What does it change, and on which blades?
  - id: oral-pedals
    acsCodes: [PH.I.G.K1a, HI.II.E.K3, CH.I.G.K1a, ATH.I.A]
    source: {doc: FAA-H-8083-21B, locator: 3-4, keyTerms: [longitudinal trim, heading]}
    question: What do the pedals do?
    keyPoints:
      - text: They change the pitch of the tail rotor.
        phrases: [tail rotor, antitorque, anti torque]
      - text: They set heading in a hover and trim in forward flight.
        phrases: [heading, yaw, trim]
    followUp: What do they change, and what is that for in a hover?
  - id: oral-translating-tendency
    acsCodes: [PH.I.F.K4, HI.II.D.K3, CH.I.F.K3, ATH.I.B]
    source: {doc: FAA-H-8083-21B, locator: 2-15, keyTerms: [translating tendency, left skid low]}
    question: What is translating tendency?
    keyPoints:
      - text: Tail rotor thrust makes the helicopter drift.
        phrases: [tail rotor]
      - text: With a counterclockwise rotor it drifts right.
        phrases: [right]
    followUp: What pushes the helicopter, and which way with a counterclockwise rotor?
  - id: oral-ground-effect-hover-high
    acsCodes: [PH.IV.A.K4, CH.IV.A.K4, HI.VII.A.K4, ATH.I.B]
    source: {doc: FAA-H-8083-21B, locator: 2-11, keyTerms: [one rotor diameter, smooth hard surfaces]}
    question: What does ground effect do in a hover, and how high does it reach?
    keyPoints:
      - text: You need less power.
        phrases: [less power, decrease power, more lift, efficient]
      - text: It reaches about one rotor diameter.
        phrases: [diameter]
    followUp: What do you need less of, and up to what height?
  - id: oral-effective-translational-lift
    acsCodes: [PH.I.F.K4, HI.II.G.K5, CH.I.F.K3, ATH.I.B]
    source: {doc: FAA-H-8083-21B, locator: 2-22, keyTerms: [16 to 24 knots]}
    question: What is effective translational lift?
    keyPoints:
      - text: It comes at about 16 to 24 knots.
        phrases: ['16', '24', '20']
      - text: The rotor outruns its own vortices and works in clean air.
        phrases: [clean, undisturbed, outrun, vortices]
    followUp: At what speed does it come, and what air is the rotor in?
  - id: oral-dissymmetry-lift-corrects
    acsCodes: [PH.I.F.K4, HI.II.D.K8, CH.I.F.K3, ATH.I.B]
    source: {doc: FAA-H-8083-21B, locator: 2-20, keyTerms: [Dissymmetry of lift, flap]}
    question: What is dissymmetry of lift, and what corrects it?
    keyPoints:
      - text: The advancing blade meets faster air than the retreating one.
        phrases: [advancing]
      - text: Blade flapping evens out the lift.
        phrases: [flapping]
    followUp: Which blade has the faster air, and what do the blades do about it?
  - id: oral-recognize-recover-retreating-blade
    acsCodes: [PH.I.F.K4, HI.II.D.K9, CH.I.F.K3, ATH.I.B]
    source: {doc: FAA-H-8083-21B, locator: 11-10, keyTerms: [Retreating blade stall, reduce collective]}
    question: How do you recognize and recover from retreating blade stall?
    keyPoints:
      - text: The helicopter vibrates.
        phrases: [vibrates, vibration, shake]
      - text: It pitches up and rolls toward the retreating side.
        phrases: [pitches up, nose up, roll]
      - text: Lower the collective first.
        phrases: [lower collective, decrease collective, down collective]
    followUp: What do you feel, what does the nose do, and which control moves first?
  - id: oral-shaded-areas-height-velocity
    acsCodes: [PH.I.F.K5, CH.I.F.K4, HI.II.G.K6, ATH.I.B]
    source: {doc: FAA-H-8083-21B, locator: 7-2, keyTerms: [shaded areas should be avoided]}
    question: What do the shaded areas of the height-velocity diagram mean?
    keyPoints:
      - text: After an engine failure, a safe autorotation may be impossible.
        phrases: [autorotation, not autorotation, not autorotate, autorotate, not land, not safe]
    followUp: What might you be unable to do from there?
  - id: oral-three-factors-most-affect
    acsCodes: [PH.I.F.K2a, CH.I.F.K2a, HI.II.G.K2a, ATH.I.B]
    source: {doc: FAA-H-8083-21B, locator: 7-2, keyTerms: ['density altitude, weight, and wind']}
    question: Which three factors most affect a helicopter's performance?
    keyPoints:
      - text: One is density altitude.
        phrases: [density]
      - text: Another is weight.
        phrases: [weight]
      - text: The third is wind.
        phrases: [wind]
    followUp: Two are in the air, and one is aboard.
  - id: oral-hover-ceiling-plan-unknown
    acsCodes: [PH.I.F.K2d, CH.I.F.K2d, HI.II.G.K2c, ATH.I.B]
    source: {doc: FAA-H-8083-21B, locator: 7-4, keyTerms: [hovering ceiling, plan an OGE hover]}
    question: Which hover ceiling do you plan with for an unknown site, and why?
    keyPoints:
      - text: Plan with the out of ground effect ceiling.
        phrases: [out of ground effect]
      - text: It takes more power, so that ceiling is lower.
        phrases: [more power, lower, conservative]
    followUp: In or out of ground effect? Which takes more power?
  - id: oral-helicopter-file-ifr-without
    acsCodes: [IH.I.C.K1d, ATH.I.B]
    source: {doc: 14 CFR 91, locator: '91.169', keyTerms: [400 feet above the lowest applicable approach minima]}
    question: Your destination has an instrument approach. Under Part 91, when may a helicopter file IFR without an alternate?
    keyPoints:
      - text: The forecast must hold from your ETA to 1 hour after.
        phrases: [1 hour, an hour]
      - text: The ceiling must be 1,000 feet, or 400 above the lowest minimums if higher.
        phrases: ['1000']
      - text: The visibility must be 2 miles.
        phrases: ['2']
    followUp: Give me the time window, the ceiling and the visibility.
  - id: oral-much-fuel-helicopter-need
    acsCodes: [IH.I.C.K3c, ATH.I.B]
    source: {doc: 14 CFR 91, locator: '91.167', keyTerms: [for helicopters, 30 minutes]}
    question: How much fuel does a helicopter need under IFR?
    keyPoints:
      - text: Carry fuel to the destination and any required alternate.
        phrases: [alternate]
      - text: Then add 30 minutes at normal cruise.
        phrases: ['30']
    followUp: Where must you be able to fly, and for how long after that?
  - id: oral-fly-into-cloud-accident
    acsCodes: [CH.VIII.M.K3, HI.XI.E.K3]
    source: {doc: FAA-H-8083-21B, locator: 11-24, keyTerms: [five basic steps, Heading and Trim]}
    question: You fly into cloud by accident. What do you do?
    keyPoints:
      - text: Level the helicopter on instruments.
        phrases: [level, attitude]
      - text: Set climb power and hold a safe heading.
        phrases: [climb]
      - text: Only then call ATC.
        phrases: [atc, declare, communicate, radio]
    followUp: What do you do with the bank and the power, and when do you talk?
  - id: oral-helicopter-reduce-minimums-conventional
    acsCodes: [IH.VI.A.K1, ATH.V.D]
    source: {doc: AIM, locator: 10-1-2, keyTerms: [one-half the published Category A, No reduction in MDA/DA]}
    question: How may a helicopter reduce the minimums of a conventional approach?
    keyPoints:
      - text: You may use half of the Category A visibility.
        phrases: [half, halve, '50']
      - text: The floor is a quarter mile or RVR 1200.
        phrases: [quarter, '1200']
    followUp: By how much, and down to what floor?
  - id: oral-fast-fly-copter-approach
    acsCodes: [IH.VI.A.K1, ATH.V.D]
    source: {doc: AIM, locator: 10-1-2, keyTerms: [no reductions allowed, 70 KIAS]}
    question: How fast may you fly a Copter approach?
    keyPoints:
      - text: The general limit is 90 knots.
        phrases: ['90']
      - text: On an RNAV Copter final and missed approach it is 70 knots.
        phrases: ['70']
    followUp: There is a general limit, and a lower one on an RNAV final.
  - id: oral-proceed-vfr-point-space
    acsCodes: [IH.VI.A.K5, ATH.V.D]
    source: {doc: AIM, locator: 10-1-3, keyTerms: [Visual contact with the landing site is not required]}
    question: What does "Proceed VFR" on a point-in-space approach require?
    keyPoints:
      - text: You need VFR weather from the missed approach point on.
        phrases: [weather, minimum, condition]
      - text: Avoiding obstacles is up to you.
        phrases: [obstacles, terrain]
    followUp: What weather do you need, and who avoids the obstacles?
  - id: oral-beyond-legal-visibility-part
    acsCodes: [ATH.I.B]
    source: {doc: 14 CFR 135, locator: '135.207', keyTerms: [visual surface reference]}
    question: Besides the minimum visibility, what does a Part 135 helicopter need for VFR at night?
    keyPoints:
      - text: You need enough surface lights to control the helicopter.
        phrases: [lights, surface reference]
    followUp: What must you be able to see below you?
  - id: oral-part-135-helicopter-need
    acsCodes: [ATH.VIII.A]
    source: {doc: 14 CFR 135, locator: '135.168', keyTerms: [autorotational distance, must be worn]}
    question: What does a Part 135 helicopter need beyond autorotational distance from shore?
    keyPoints:
      - text: Everyone wears a life preserver.
        phrases: [life, vest, flotation]
      - text: The helicopter carries a 406 MHz ELT.
        phrases: [elt, '406']
    followUp: What does everyone wear, and what helps rescuers find you?
  - id: oral-much-vfr-air-ambulance
    acsCodes: [ATH.I.B]
    source: {doc: 14 CFR 135, locator: '135.615', keyTerms: [highest obstacle, 300 feet for day]}
    question: By how much must a VFR air ambulance flight clear the highest obstacle?
    keyPoints:
      - text: By day clear it by 300 feet.
        phrases: [day 300, 300 daytime]
      - text: At night clear it by 500 feet.
        phrases: [night 500]
    followUp: Give me the figure for day and for night.
  - id: oral-three-kinds-main-rotor
    acsCodes: [PH.I.G.K1c, HI.II.D.K13, CH.I.G.K1c, ATH.I.A]
    source: {doc: FAA-H-8083-21B, locator: 4-2, keyTerms: ['semirigid, rigid, or fully articulated']}
    question: Name the three kinds of main rotor system.
    keyPoints:
      - text: One is semirigid.
        phrases: [semirigid, semi rigid, teetering]
      - text: Another is rigid.
        phrases: [rigid]
      - text: The third is fully articulated.
        phrases: [articulated]
    followUp: They differ in how the blades move at the hub.
  - id: oral-freewheeling-unit
    acsCodes: [PH.I.G.K1d, CH.I.G.K1d, HI.II.F.K1d, ATH.I.A]
    source: {doc: FAA-H-8083-21B, locator: 4-7, keyTerms: [freewheeling unit, sprag clutch]}
    question: What does the freewheeling unit do?
    keyPoints:
      - text: It disengages the engine when that turns slower than the rotor drive.
        phrases: [disengages, disconnect, release, separate, decouple]
      - text: That allows autorotation.
        phrases: [autorotation, autorotate, keep turning, keep spinning]
    followUp: When does it let go, and what does that allow?
  - id: oral-sfar-73-ground-training
    acsCodes: [HI.II.L.K3]
    source: {doc: 14 CFR 61, locator: SFAR 73, keyTerms: [manipulate the controls, Mast bumping]}
    question: What does SFAR 73 ground training cover?
    keyPoints:
      - text: It covers energy management.
        phrases: [energy]
      - text: It covers mast bumping and low G.
        phrases: [mast, low g]
      - text: It covers low rotor rpm and its decay.
        phrases: [rpm]
    followUp: Think about energy, the mast and the rotor.
  - id: oral-land-slope
    acsCodes: [PH.IV.E.K1, ATH.VII.A, CH.IV.E.K1, HI.VII.E.K1]
    source: {doc: FAA-H-8083-21B, locator: 10-8, keyTerms: [across the slope, upslope skid]}
    question: How do you land on a slope?
    keyPoints:
      - text: Land across the slope, upslope skid first.
        phrases: [upslope, uphill, across]
      - text: Hold the cyclic toward the hill while you lower the other skid.
        phrases: [cyclic]
    followUp: Which skid touches first, and where is the cyclic?
  - id: oral-dynamic-rollover-stop
    acsCodes: [PH.VIII.H.K3, CH.VIII.H.K3, HI.XI.I.K3, ATH.VIII.A]
    source: {doc: FAA-H-8083-21B, locator: 11-11, keyTerms: [pivot point, critical rollover angle]}
    question: What is dynamic rollover, and how do you stop it?
    keyPoints:
      - text: A skid becomes a pivot and thrust pulls the helicopter over.
        phrases: [pivot, caught, stuck]
      - text: Lower the collective.
        phrases: [lower collective, down collective, decrease collective]
    followUp: What does the skid become, and which control saves you?
  - id: oral-about-ground-resonance
    acsCodes: [PH.VIII.I.K1, CH.VIII.I.K1, HI.XI.J.K1, ATH.VIII.A]
    source: {doc: FAA-H-8083-21B, locator: 11-11, keyTerms: [ground resonance, drag hinge]}
    question: What do you do about ground resonance?
    keyPoints:
      - text: With normal rpm, lift off.
        phrases: [lift, takeoff, hover, fly, pick up]
      - text: With low rpm, close the throttle and lower the collective.
        phrases: [throttle, shut down, lower collective]
    followUp: It depends on the rotor rpm. Give me both cases.
  - id: oral-tail-rotor-drive-fails
    acsCodes: [PH.VIII.G.K1a, CH.VIII.G.K1a, HI.XI.M.K1a, ATH.VIII.A]
    source: {doc: FAA-H-8083-21B, locator: 11-16, keyTerms: [complete loss of antitorque, mechanical control failure]}
    question: The tail rotor drive fails in flight. What do you do?
    keyPoints:
      - text: Enter an autorotation.
        phrases: [autorotation, autorotate, auto]
    followUp: How do you get rid of the torque?
  - id: oral-lte-likely-recover-counterclockwise
    acsCodes: [PH.I.F.R8, CH.I.F.R8, HI.II.G.R8, ATH.VIII.A]
    source: {doc: FAA-H-8083-21B, locator: 11-21, keyTerms: [Apply full left pedal, below airspeeds of 30 knots]}
    question: When is LTE likely, and how do you recover with a counterclockwise rotor?
    keyPoints:
      - text: It is most likely below 30 knots with high power or a tailwind.
        phrases: ['30', slow, low airspeed, low speed, tailwind, hover]
      - text: Apply full left pedal.
        phrases: [left pedal]
      - text: Apply forward cyclic to gain speed.
        phrases: [forward, airspeed]
    followUp: At what speeds? What do your feet and the cyclic do?
  - id: oral-controls-work-quick-stop
    acsCodes: [PH.VI.A.K1, ATH.III.A, CH.VI.A.K1, HI.X.A.K1]
    source: {doc: FAA-H-8083-21B, locator: 10-4, keyTerms: [quick stop, aft cyclic]}
    question: How do the controls work in a quick stop?
    keyPoints:
      - text: Aft cyclic slows you.
        phrases: [aft cyclic, cyclic back, flare]
      - text: Down collective holds the height.
        phrases: [collective]
    followUp: What slows you, and what stops the climb?
  - id: oral-student-turning-autorotation-not
    acsCodes: [HI.X.C.K8]
    source: {doc: FAA-H-8083-21B, locator: 11-6, keyTerms: [200 feet AGL, go-around is a far safer option]}
    question: Your student's turning autorotation is not aligned at 200 feet. What do you do?
    keyPoints:
      - text: Recover with power and go around.
        phrases: [power, go around, abort]
    followUp: Do you let it continue?
  - id: oral-high-practice-vortex-ring
    acsCodes: [HI.XI.F.K7]
    source: {doc: FAA-H-8083-21B, locator: 11-9, keyTerms: [no less than 1000 feet AGL]}
    question: How high do you practice vortex ring state?
    keyPoints:
      - text: Start high enough to recover by 1,000 feet above the ground, or the manufacturer's altitude if that is higher.
        phrases: ['1000']
    followUp: By what height must the recovery be complete?
  - id: oral-n1-n2-measure
    acsCodes: [ATH.I.A]
    source: {doc: FAA-H-8083-21B, locator: 4-10, keyTerms: [gas producer, power turbine]}
    question: What do N1 and N2 measure?
    keyPoints:
      - text: N1 is the gas producer, which drives the compressor.
        phrases: [gas, compressor]
      - text: N2 is the power turbine, which drives the rotors.
        phrases: [power, rotor]
    followUp: Which turbine is each, and what does it drive?
  - id: oral-hot-start-differ-hung
    acsCodes: [ATH.II.B]
    source: {doc: FAA-H-8083-25C, locator: 7-23, keyTerms: [hot start, hung or false start]}
    question: How does a hot start differ from a hung start?
    keyPoints:
      - text: A hot start exceeds the temperature limit.
        phrases: [temperature, tot, egt, itt]
      - text: A hung start lights but stays below idle.
        phrases: [idle, not idle, not accelerate, stagnate]
    followUp: What limit does one pass, and what does the other never reach?
  - id: oral-conditions-lead-vortex-ring
    acsCodes: [PH.VIII.E.K3, CH.VIII.E.K3, HI.XI.F.K3, ATH.IV.E]
    source: {doc: FAA-H-8083-21B, locator: 11-9, keyTerms: [own downwash, 300 fpm]}
    question: What conditions lead to vortex ring state?
    keyPoints:
      - text: You descend at 300 feet per minute or more.
        phrases: ['300']
      - text: The rotor is using engine power.
        phrases: [power]
      - text: You are slower than ETL.
        phrases: [etl, slow, low airspeed, low speed]
    followUp: Think of descent rate, power and airspeed.
  - id: oral-low-rotor-rpm-horn
    acsCodes: [PH.VIII.F.K1, CH.VIII.F.K1, HI.XI.G.K1, ATH.VIII.A]
    source: {doc: FAA-H-8083-21B, locator: 11-15, keyTerms: [not recoverable, lower the collective]}
    question: The low rotor rpm horn sounds. What do you do?
    keyPoints:
      - text: Lower the collective.
        phrases: [lower collective, down collective, decrease collective]
      - text: At the same time add any available throttle, and hold a level attitude with aft cyclic.
        phrases: [throttle, roll on]
    followUp: What does each part of your left hand do?
  - id: oral-feel-weightless-two-bladed
    acsCodes: [PH.VIII.J.K1c, CH.VIII.J.K1c, HI.XI.K.K1c, ATH.VIII.A]
    source: {doc: FAA-H-8083-21B, locator: 11-14, keyTerms: [mast bumping, gently applying aft cyclic]}
    question: You feel weightless in a two-bladed helicopter. What is the danger and the recovery?
    keyPoints:
      - text: The danger is mast bumping.
        phrases: [mast]
      - text: Reload the rotor with gentle aft cyclic before correcting any roll.
        phrases: [aft, cyclic back, reload]
    followUp: What can the hub strike, and which way does the cyclic go first?
  - id: oral-danger-cg-outside-its
    acsCodes: [PH.I.F.K3, CH.I.F.K2e, HI.II.G.K2d, ATH.I.B]
    source: {doc: FAA-H-8083-21B, locator: 6-3, keyTerms: [lose rearward cyclic control, inadequate forward cyclic]}
    question: What is the danger of a CG outside its limits in a helicopter?
    keyPoints:
      - text: You can run out of cyclic.
        phrases: [cyclic, not cyclic]
    followUp: Which control can you run out of?
