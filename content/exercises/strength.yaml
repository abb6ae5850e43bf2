- id: towel-knee-straighten
  title: Knee straightening in bed
  introduction: Keeps your thighs working on days when you stay in bed.
  category: strength
  symptoms: [fatigue, joint_pain]
  level: 1
  minutes: 3
  position: lying
  focus: thighs
  equipment: [towel]
  traits: []
  steps:
    - Lie on your back with a rolled towel under one knee.
    - Straighten that knee so your heel lifts off the bed.
    - Pause, with the back of your knee still on the towel.
    - Lower your heel slowly.
  breathing: Breathe out as your heel lifts, and in as it lowers.
  commonMistake: Lifting the whole leg. Let the towel carry your knee.
  safetyNote: If one calf is swollen, warm or painful, do not exercise it. Call your care team now.
  doseUnit: repetitions
  secondsPerRepetition: 5
  isPerSide: true
  doses: [{sets: 2, amount: 5}, {sets: 2, amount: 8}, {sets: 2, amount: 12}]
  easierId: null
  harderId: seated-knee-extension

- id: seated-knee-extension
  title: Seated leg straightening
  introduction: Wakes up the muscles that get you out of a chair and up the stairs.
  category: strength
  symptoms: [fatigue, joint_pain]
  level: 1
  minutes: 3
  position: seated
  focus: thighs
  equipment: [chair]
  traits: []
  steps:
    - Sit well back, with your feet flat and your hands on your thighs.
    - Lift one foot forwards until the knee is almost straight.
    - Pause with your toes pointing up.
    - Lower your foot softly to the floor.
  breathing: Breathe out as you straighten, and in as you lower.
  commonMistake: Kicking the foot up. Take two slow counts each way.
  safetyNote: Straighten only as far as your knee is comfortable, and stop if your thigh or hip hurts.
  doseUnit: repetitions
  secondsPerRepetition: 5
  isPerSide: true
  doses: [{sets: 2, amount: 5}, {sets: 2, amount: 8}, {sets: 2, amount: 12}]
  easierId: towel-knee-straighten
  harderId: straight-leg-raise

- id: straight-leg-raise
  title: Straight leg raise
  introduction: Strengthens your thigh without bending a sore knee.
  category: strength
  symptoms: [joint_pain]
  level: 1
  minutes: 3
  position: lying
  focus: thighs, hips
  equipment: []
  traits: [leg_load, core_load]
  steps:
    - Lie on your back with one knee bent and the other leg straight.
    - Tighten the thigh of the straight leg.
    - Lift that leg about two hand lengths off the bed.
    - Lower it slowly and let it relax.
  breathing: Breathe out as you lift, and in as you lower.
  commonMistake: Arching the lower back. Lift less high so that it stays still.
  safetyNote: Stop if you feel it in your back or groin, or if it pulls on a tummy scar.
  doseUnit: repetitions
  secondsPerRepetition: 6
  isPerSide: true
  doses: [{sets: 2, amount: 5}, {sets: 2, amount: 8}, {sets: 3, amount: 10}]
  easierId: seated-knee-extension
  harderId: band-leg-press

- id: band-leg-press
  title: Seated band leg press
  introduction: The leg press from the gym, with only a chair and a band.
  category: strength
  symptoms: [osteoporosis]
  level: 2
  minutes: 4
  position: seated
  focus: thighs, hips
  equipment: [chair, band]
  traits: [leg_load, arm_load]
  steps:
    - Sit tall and loop the band under the middle of one shoe.
    - Hold the ends at your waist and lift that knee.
    - Press your foot forwards and down until the leg is almost straight.
    - Let the knee bend back slowly.
  breathing: Breathe out as you press, and in as you return.
  commonMistake: Letting the band snap the knee back. Resist it all the way.
  safetyNote: Check the band for nicks, and wear shoes with a grip so that it cannot slip towards you.
  doseUnit: repetitions
  secondsPerRepetition: 5
  isPerSide: true
  doses: [{sets: 1, amount: 8}, {sets: 2, amount: 10}, {sets: 3, amount: 12}]
  easierId: straight-leg-raise
  harderId: wall-sit

- id: wall-sit
  title: Wall sit
  introduction: A still hold that builds staying power in your legs.
  category: strength
  symptoms: [osteoporosis]
  level: 2
  minutes: 2
  position: standing
  focus: thighs, buttocks
  equipment: [wall]
  traits: [leg_load, core_load, heavy_load]
  steps:
    - Lean your back on a wall, with your feet one step forwards.
    - Slide down until your knees are about half bent.
    - Stay there with your arms loose by your sides.
    - Press through your heels to slide back up.
  breathing: Keep breathing evenly. Counting aloud helps.
  commonMistake: Feet too near the wall. Keep your knees above your ankles.
  safetyNote: Use a floor that is not slippery. Come up at once if you feel dizzy or your head pounds.
  doseUnit: seconds
  secondsPerRepetition: null
  isPerSide: false
  doses: [{sets: 2, amount: 10}, {sets: 3, amount: 20}, {sets: 3, amount: 40}]
  easierId: band-leg-press
  harderId: null

- id: supported-mini-squat
  title: Mini squat with a chair
  introduction: A small knee bend that makes everyday standing and sitting easier.
  category: strength
  symptoms: [fatigue, osteoporosis, joint_pain]
  level: 1
  minutes: 2
  position: standing
  focus: thighs, buttocks
  equipment: [chair]
  traits: [leg_load]
  steps:
    - Stand behind a chair and rest your hands on its back.
    - Set your feet hip-width apart.
    - Bend your knees a little and send your hips back.
    - Press through your feet to stand tall.
  breathing: Breathe in as you bend, and out as you rise.
  commonMistake: Knees drifting together. Point them the same way as your toes.
  safetyNote: Use a steady chair without wheels, and keep the bend small enough to be free of pain.
  doseUnit: repetitions
  secondsPerRepetition: 5
  isPerSide: false
  doses: [{sets: 2, amount: 8}, {sets: 2, amount: 12}, {sets: 3, amount: 12}]
  easierId: null
  harderId: sit-to-stand

- id: sit-to-stand
  title: Sit to stand
  introduction: Practises a movement that you need many times a day.
  category: strength
  symptoms: [fatigue, osteoporosis, weight_gain]
  level: 1
  minutes: 2
  position: standing
  focus: thighs, buttocks
  equipment: [chair]
  traits: [leg_load, unsupported_balance, arm_above_90]
  steps:
    - Sit near the front of a chair, with your feet just behind your knees.
    - Reach your arms forwards at chest height and lean from your hips.
    - Press through your feet and stand up fully.
    - Send your hips back and sit down slowly.
  breathing: Breathe out as you stand, and in as you sit.
  commonMistake: Dropping on to the seat. Try to land without a sound.
  safetyNote: Put the chair against a wall. If standing up makes you light-headed, sit down and rest.
  doseUnit: repetitions
  secondsPerRepetition: 7
  isPerSide: false
  doses: [{sets: 2, amount: 5}, {sets: 2, amount: 10}, {sets: 3, amount: 12}]
  easierId: supported-mini-squat
  harderId: bodyweight-squat

- id: bodyweight-squat
  title: Squat
  introduction: Works the largest muscles you have, with no equipment.
  category: strength
  symptoms: [osteoporosis, weight_gain, fatigue]
  level: 2
  minutes: 2
  position: standing
  focus: thighs, buttocks
  equipment: []
  traits: [leg_load, unsupported_balance, arm_above_90]
  steps:
    - Stand with your feet a little wider than your hips.
    - Bend your knees and sit back, reaching your arms forwards at chest height.
    - Go as low as you can with a long back and your heels down.
    - Stand up and lower your arms.
  breathing: Breathe in on the way down, and out on the way up.
  commonMistake: Heels lifting. Keep your weight over the whole foot.
  safetyNote: If your knees or hips ache, make the squat shallower or put a chair behind you.
  doseUnit: repetitions
  secondsPerRepetition: 5
  isPerSide: false
  doses: [{sets: 2, amount: 6}, {sets: 2, amount: 10}, {sets: 3, amount: 12}]
  easierId: sit-to-stand
  harderId: goblet-squat

- id: goblet-squat
  title: Squat with a weight
  introduction: Adds the kind of load that muscles and bones respond to.
  category: strength
  symptoms: [osteoporosis, weight_gain]
  level: 3
  minutes: 4
  position: standing
  focus: thighs, buttocks, trunk
  equipment: [weights]
  traits: [leg_load, arm_load, core_load, free_weights, heavy_load, unsupported_balance]
  steps:
    - Hold one weight in both hands, just in front of your chest.
    - Stand with your feet wider than your hips, toes turned out a little.
    - Sit down between your heels, keeping your chest lifted.
    - Press the floor away to stand.
  breathing: Breathe in as you lower, and out as you stand. Never hold your breath.
  commonMistake: Letting the weight pull you forwards. Keep your elbows close to your ribs.
  safetyNote: Start with a light weight, and keep it clear of scars and tender skin.
  doseUnit: repetitions
  secondsPerRepetition: 5
  isPerSide: false
  doses: [{sets: 1, amount: 6}, {sets: 2, amount: 8}, {sets: 3, amount: 10}]
  easierId: bodyweight-squat
  harderId: squat-jump

- id: squat-jump
  title: Small squat jump
  introduction: Brings back some spring once squats feel easy.
  category: strength
  symptoms: [weight_gain]
  level: 3
  minutes: 3
  position: standing
  focus: legs, heart and lungs
  equipment: []
  traits: [leg_load, impact, vigorous, arm_swing, unsupported_balance, chest_stretch]
  steps:
    - Stand with your feet hip-width apart.
    - Dip into a half squat with your arms behind you.
    - Swing your arms to chest height and jump just off the floor.
    - Land softly with bent knees, then stand tall.
  breathing: Breathe out as you jump, and in as you reset.
  commonMistake: Landing with stiff legs. Let your ankles and knees give.
  safetyNote: Wear trainers. Leave this out if you have fragile bones, sore joints or a weak pelvic floor.
  doseUnit: repetitions
  secondsPerRepetition: 4
  isPerSide: false
  doses: [{sets: 1, amount: 4}, {sets: 2, amount: 6}, {sets: 3, amount: 8}]
  easierId: goblet-squat
  harderId: null

- id: heel-raise
  title: Seated heel raise
  introduction: An easy way to get your calves working while you sit.
  category: strength
  symptoms: [fatigue, polyneuropathy]
  level: 1
  minutes: 2
  position: seated
  focus: calves, ankles
  equipment: [chair]
  traits: []
  steps:
    - Sit with your feet flat and your hands on your thighs.
    - Lift both heels, keeping your toes on the floor.
    - Pause at the top.
    - Lower your heels slowly.
  breathing: Breathe out as your heels lift, and in as they lower.
  commonMistake: Ankles rolling outwards. Keep your big toes down.
  safetyNote: If your calf cramps, stop, straighten the leg and draw your toes towards you.
  doseUnit: repetitions
  secondsPerRepetition: 4
  isPerSide: false
  doses: [{sets: 2, amount: 10}, {sets: 2, amount: 15}, {sets: 3, amount: 15}]
  easierId: null
  harderId: standing-heel-raise

- id: standing-heel-raise
  title: Standing heel raise
  introduction: Stronger calves give you a surer, brisker step.
  category: strength
  symptoms: [osteoporosis, polyneuropathy]
  level: 1
  minutes: 2
  position: standing
  focus: calves, ankles
  equipment: [chair]
  traits: [leg_load]
  steps:
    - Stand behind a chair and rest both hands on its back.
    - Rise on to the balls of your feet.
    - Pause, standing tall.
    - Lower your heels without a bump.
  breathing: Breathe out as you rise, and in as you lower.
  commonMistake: Leaning over the chair. Go straight up and down.
  safetyNote: Wear firm, flat shoes, and keep both hands on the chair if your feet are numb.
  doseUnit: repetitions
  secondsPerRepetition: 4
  isPerSide: false
  doses: [{sets: 2, amount: 8}, {sets: 2, amount: 12}, {sets: 3, amount: 15}]
  easierId: heel-raise
  harderId: single-leg-heel-raise

- id: single-leg-heel-raise
  title: One-leg heel raise
  introduction: Asks one calf to lift your whole weight.
  category: strength
  symptoms: [osteoporosis]
  level: 3
  minutes: 6
  position: standing
  focus: calves, ankles
  equipment: [chair]
  traits: [leg_load, core_load]
  steps:
    - Stand behind a chair with both hands on its back.
    - Bend one knee to lift that foot behind you.
    - Rise on to the ball of your standing foot.
    - Lower the heel slowly.
  breathing: Breathe out on the way up, and in on the way down.
  commonMistake: Bending the standing knee to bounce up. Keep that leg long.
  safetyNote: Hold a heavy chair or a worktop that cannot tip. Stop if the tendon above your heel or the sole of your foot becomes sore.
  doseUnit: repetitions
  secondsPerRepetition: 4
  isPerSide: true
  doses: [{sets: 1, amount: 5}, {sets: 2, amount: 8}, {sets: 3, amount: 10}]
  easierId: standing-heel-raise
  harderId: null

- id: seated-toe-raise
  title: Seated toe raise
  introduction: Trains the muscles that lift your toes clear of rugs and kerbs.
  category: strength
  symptoms: [fatigue, polyneuropathy]
  level: 1
  minutes: 2
  position: seated
  focus: shins, ankles
  equipment: [chair]
  traits: []
  steps:
    - Sit with your feet flat, a little in front of your knees.
    - Keep your heels down and lift the front of both feet.
    - Pause, then lower them quietly.
  breathing: Breathe easily, at your own pace.
  commonMistake: Rocking the body backwards. Let only your ankles move.
  safetyNote: If a foot is newly weak, will not lift or has begun to drag, call emergency services.
  doseUnit: repetitions
  secondsPerRepetition: 4
  isPerSide: false
  doses: [{sets: 2, amount: 10}, {sets: 2, amount: 15}, {sets: 3, amount: 15}]
  easierId: null
  harderId: wall-toe-raise

- id: wall-toe-raise
  title: Toe raise at the wall
  introduction: Builds your shin muscles while the wall keeps you steady.
  category: strength
  symptoms: [polyneuropathy]
  level: 2
  minutes: 2
  position: standing
  focus: shins, ankles
  equipment: [wall]
  traits: [leg_load]
  steps:
    - Lean your back and hips on a wall, with your heels a foot length from it.
    - Keep your legs long and lift the front of both feet.
    - Pause on your heels.
    - Lower your feet slowly.
  breathing: Breathe out as your toes lift, and in as they lower.
  commonMistake: Letting the feet slap down. Lower them as slowly as you lift.
  safetyNote: Wear shoes that grip, so that your heels cannot slide away from the wall.
  doseUnit: repetitions
  secondsPerRepetition: 4
  isPerSide: false
  doses: [{sets: 2, amount: 6}, {sets: 2, amount: 12}, {sets: 3, amount: 15}]
  easierId: seated-toe-raise
  harderId: null

- id: lying-leg-slide
  title: Sideways leg slide in bed
  introduction: Gently works the hip muscles that steady you when you walk.
  category: strength
  symptoms: [fatigue, joint_pain]
  level: 1
  minutes: 3
  position: lying
  focus: outer hips
  equipment: []
  traits: []
  steps:
    - Lie on your back with your legs straight and your arms resting.
    - Slide one leg out to the side, as far as is easy.
    - Keep your toes pointing at the ceiling.
    - Slide the leg back to the middle.
  breathing: Breathe out as the leg slides away, and in as it returns.
  commonMistake: Rolling the leg outwards. Keep your kneecap facing up.
  safetyNote: Lie in the middle of the bed, and stop if you feel pain deep in your hip or groin.
  doseUnit: repetitions
  secondsPerRepetition: 5
  isPerSide: true
  doses: [{sets: 2, amount: 5}, {sets: 2, amount: 8}, {sets: 2, amount: 12}]
  easierId: null
  harderId: clamshell

- id: clamshell
  title: Clamshell
  introduction: Strengthens the side of your hip while you lie down.
  category: strength
  symptoms: [joint_pain]
  level: 1
  minutes: 3
  position: lying
  focus: outer hips, buttocks
  equipment: [cushion]
  traits: [leg_load, core_load]
  steps:
    - Lie on your side with your head on a cushion and your knees bent.
    - Rest your top hand on your hip.
    - Keep your feet together and lift your top knee.
    - Lower it slowly.
  breathing: Breathe out as the knee opens, and in as it closes.
  commonMistake: Rolling the top hip backwards. Keep one hip above the other.
  safetyNote: Do not lie on an operated side until it has healed and feels comfortable.
  doseUnit: repetitions
  secondsPerRepetition: 4
  isPerSide: true
  doses: [{sets: 2, amount: 6}, {sets: 2, amount: 10}, {sets: 3, amount: 12}]
  easierId: lying-leg-slide
  harderId: side-leg-lift

- id: side-leg-lift
  title: Side-lying leg lift
  introduction: Builds the muscles that keep your hips level on stairs.
  category: strength
  symptoms: [osteoporosis]
  level: 2
  minutes: 4
  position: floor
  focus: outer hips
  equipment: [mat, cushion]
  traits: [leg_load, core_load]
  steps:
    - Lie on your side with your head on a cushion and your lower knee a little bent.
    - Rest your top hand on the mat in front of you.
    - Lift your straight top leg, with the toes facing forwards.
    - Lower it slowly.
  breathing: Breathe out as you lift, and in as you lower.
  commonMistake: Swinging the leg forwards. Keep it in line with your body.
  safetyNote: Skip a side if lying on it presses on a port, a scar or a sore hip.
  doseUnit: repetitions
  secondsPerRepetition: 5
  isPerSide: true
  doses: [{sets: 1, amount: 6}, {sets: 2, amount: 10}, {sets: 3, amount: 12}]
  easierId: clamshell
  harderId: band-side-step

- id: band-side-step
  title: Side step with a band
  introduction: A small step that gives your hips plenty to do.
  category: strength
  symptoms: [osteoporosis, weight_gain]
  level: 3
  minutes: 4
  position: standing
  focus: outer hips, thighs
  equipment: [band]
  traits: [leg_load, unsupported_balance, core_load]
  steps:
    - Tie the band around your legs, just above your knees.
    - Put your hands on your hips and bend your knees a little.
    - Step wide to one side and follow with the other foot.
    - Step back the same way. There and back counts as one.
  breathing: Breathe steadily, out with each wide step.
  commonMistake: Letting the band pull the knees in. Keep them over your feet.
  safetyNote: Sit down to put the band on and to take it off, so that you cannot trip.
  doseUnit: repetitions
  secondsPerRepetition: 6
  isPerSide: false
  doses: [{sets: 1, amount: 6}, {sets: 2, amount: 8}, {sets: 3, amount: 10}]
  easierId: side-leg-lift
  harderId: null

- id: standing-leg-curl
  title: Standing heel curl
  introduction: Works the back of your thigh and loosens your knee.
  category: strength
  symptoms: [fatigue, joint_pain]
  level: 1
  minutes: 3
  position: standing
  focus: backs of thighs
  equipment: [chair]
  traits: [leg_load]
  steps:
    - Stand behind a chair with your hands on its back.
    - Bend one knee and bring the heel up behind you.
    - Keep your knees side by side.
    - Lower your foot to the floor.
  breathing: Breathe out as your heel lifts, and in as it lowers.
  commonMistake: The knee drifting forwards. Keep it pointing at the floor.
  safetyNote: Lift less high if the back of your thigh starts to cramp.
  doseUnit: repetitions
  secondsPerRepetition: 4
  isPerSide: true
  doses: [{sets: 2, amount: 6}, {sets: 2, amount: 10}, {sets: 3, amount: 12}]
  easierId: null
  harderId: standing-hip-extension

- id: standing-hip-extension
  title: Backward leg lift
  introduction: Strengthens the muscles that push you forwards as you walk.
  category: strength
  symptoms: [osteoporosis]
  level: 1
  minutes: 3
  position: standing
  focus: buttocks, hips
  equipment: [chair]
  traits: [leg_load, spinal_extension]
  steps:
    - Stand tall with both hands on the back of a chair.
    - Move one straight leg backwards until the toes leave the floor.
    - Squeeze that buttock for a moment.
    - Bring your foot back beside the other.
  breathing: Breathe out as the leg goes back, and in as it returns.
  commonMistake: Tipping forwards to lift higher. A small lift is enough.
  safetyNote: Stop if it pinches in your lower back. If you have a tummy wound, wait until it has healed.
  doseUnit: repetitions
  secondsPerRepetition: 4
  isPerSide: true
  doses: [{sets: 2, amount: 6}, {sets: 2, amount: 10}, {sets: 3, amount: 12}]
  easierId: standing-leg-curl
  harderId: glute-bridge

- id: glute-bridge
  title: Bridge
  introduction: Builds strength through your hips and the back of your body.
  category: strength
  symptoms: [osteoporosis, fatigue]
  level: 2
  minutes: 3
  position: floor
  focus: buttocks, backs of thighs
  equipment: [mat]
  traits: [leg_load, core_load, spinal_extension, inversion]
  steps:
    - Lie on your back with your knees bent and your arms by your sides.
    - Press through your heels and lift your hips.
    - Stop when your knees, hips and shoulders make one line.
    - Lower your hips slowly.
  breathing: Breathe out as you lift, and in as you lower.
  commonMistake: Pushing so high that the back arches. Keep your ribs down.
  safetyNote: Keep your weight on your shoulder blades, not your neck, and do not turn your head.
  doseUnit: repetitions
  secondsPerRepetition: 6
  isPerSide: false
  doses: [{sets: 2, amount: 5}, {sets: 2, amount: 10}, {sets: 3, amount: 12}]
  easierId: standing-hip-extension
  harderId: single-leg-bridge

- id: single-leg-bridge
  title: One-leg bridge
  introduction: A stronger bridge that works each hip on its own.
  category: strength
  symptoms: [osteoporosis]
  level: 3
  minutes: 6
  position: floor
  focus: buttocks, trunk
  equipment: [mat]
  traits: [leg_load, core_load, spinal_extension, inversion]
  steps:
    - Lie on your back with your knees bent and your arms on the mat.
    - Straighten one leg, keeping your thighs side by side.
    - Press through the other heel and lift your hips.
    - Lower your hips with control.
  breathing: Breathe out as your hips rise, and in as they lower.
  commonMistake: One hip sagging. Lift only as high as you can keep them level.
  safetyNote: Go back to two legs if your back aches or your thigh cramps.
  doseUnit: repetitions
  secondsPerRepetition: 6
  isPerSide: true
  doses: [{sets: 1, amount: 4}, {sets: 2, amount: 6}, {sets: 3, amount: 8}]
  easierId: glute-bridge
  harderId: null

- id: step-up
  title: Step-up
  introduction: Makes stairs feel easier, one step at a time.
  category: strength
  symptoms: [osteoporosis, weight_gain, fatigue]
  level: 2
  minutes: 4
  position: standing
  focus: thighs, buttocks
  equipment: [step, wall]
  traits: [leg_load, unsupported_balance]
  steps:
    - Face a low step, with one hand resting on a wall beside you.
    - Put one whole foot on the step.
    - Press through it and bring the other foot up.
    - Step down backwards, one foot and then the other.
  breathing: Breathe out as you step up, and in as you step down.
  commonMistake: Pushing off the back foot. Let the leg on the step do the lifting.
  safetyNote: Use a step that cannot slide, and go slowly enough to be able to talk.
  doseUnit: repetitions
  secondsPerRepetition: 5
  isPerSide: true
  doses: [{sets: 1, amount: 6}, {sets: 2, amount: 8}, {sets: 3, amount: 12}]
  easierId: null
  harderId: supported-split-squat

- id: supported-split-squat
  title: Split squat with a chair
  introduction: Builds the strength that you need to get up from the floor.
  category: strength
  symptoms: [osteoporosis]
  level: 2
  minutes: 4
  position: standing
  focus: thighs, buttocks
  equipment: [chair]
  traits: [leg_load, core_load]
  steps:
    - Stand beside a chair with one hand on its back.
    - Take one foot a long step back and keep that heel lifted.
    - Bend both knees and sink a little way straight down.
    - Press through your front foot to rise.
  breathing: Breathe in as you sink, and out as you rise.
  commonMistake: Feet in one line. Keep them hip-width apart.
  safetyNote: Keep hold of a heavy chair or a worktop that cannot tip. Stay higher if your kneecap or the toes of your back foot hurt.
  doseUnit: repetitions
  secondsPerRepetition: 5
  isPerSide: true
  doses: [{sets: 1, amount: 5}, {sets: 2, amount: 8}, {sets: 3, amount: 10}]
  easierId: step-up
  harderId: reverse-lunge

- id: reverse-lunge
  title: Backward lunge
  introduction: Trains leg strength and balance together.
  category: strength
  symptoms: [osteoporosis, weight_gain]
  level: 3
  minutes: 7
  position: standing
  focus: thighs, buttocks
  equipment: []
  traits: [leg_load, unsupported_balance, core_load]
  steps:
    - Stand tall with your hands on your hips.
    - Take a long step back on to the ball of one foot.
    - Bend both knees, keeping the back knee off the floor.
    - Press through your front heel and step back to standing.
  breathing: Breathe in as you step back, and out as you return.
  commonMistake: The front knee falling inwards. Keep it over your middle toes.
  safetyNote: Clear the floor behind you, and work near a wall in case you wobble.
  doseUnit: repetitions
  secondsPerRepetition: 5
  isPerSide: true
  doses: [{sets: 1, amount: 4}, {sets: 2, amount: 8}, {sets: 3, amount: 10}]
  easierId: supported-split-squat
  harderId: null

- id: hip-hinge
  title: Hip hinge
  introduction: Teaches you to bend from your hips and keep your spine long.
  category: strength
  symptoms: [osteoporosis]
  level: 2
  minutes: 3
  position: standing
  focus: back, buttocks
  equipment: []
  traits: [leg_load, core_load, unsupported_balance]
  steps:
    - Stand with your feet hip-width apart and your hands on your hips.
    - Soften your knees and push your hips backwards.
    - Let your straight back tip about halfway forwards.
    - Squeeze your buttocks to stand tall.
  breathing: Breathe in as you tip, and out as you stand.
  commonMistake: Rounding the back. Keep one line from your head to your hips.
  safetyNote: If you have had a fracture in your spine, learn this with a physiotherapist first.
  doseUnit: repetitions
  secondsPerRepetition: 6
  isPerSide: false
  doses: [{sets: 2, amount: 5}, {sets: 2, amount: 10}, {sets: 3, amount: 12}]
  easierId: null
  harderId: weighted-deadlift

- id: weighted-deadlift
  title: Deadlift with weights
  introduction: Prepares you for lifting shopping, laundry and garden pots.
  category: strength
  symptoms: [weight_gain]
  level: 3
  minutes: 4
  position: standing
  focus: back, buttocks, thighs
  equipment: [weights]
  traits: [leg_load, core_load, arm_load, free_weights, heavy_load, unsupported_balance]
  steps:
    - Stand with a weight in each hand, in front of your thighs.
    - Soften your knees and push your hips back.
    - Slide the weights down to knee height, with a straight back.
    - Press your hips forwards to stand.
  breathing: Breathe in as the weights lower, and out as you stand.
  commonMistake: The weights drifting away. Keep them close to your legs.
  safetyNote: Add weight in small steps. With fragile bones or back pain, ask a physiotherapist first.
  doseUnit: repetitions
  secondsPerRepetition: 6
  isPerSide: false
  doses: [{sets: 1, amount: 6}, {sets: 2, amount: 8}, {sets: 3, amount: 10}]
  easierId: hip-hinge
  harderId: null

- id: elbow-bend
  title: Easy arm curl
  introduction: Keeps your arm muscles moving, with nothing to lift.
  category: strength
  symptoms: [fatigue, lymphoedema]
  level: 1
  minutes: 2
  position: seated
  focus: upper arms
  equipment: [chair]
  traits: []
  steps:
    - Sit tall with your arms hanging by your sides, palms forwards.
    - Bend your elbows and bring your hands towards your shoulders.
    - Lower your hands until your arms are long again.
  breathing: Breathe out as you bend, and in as you straighten.
  commonMistake: Elbows drifting forwards. Keep them beside your ribs.
  safetyNote: If you have a line in your arm, bend that elbow gently and stop if the dressing pulls.
  doseUnit: repetitions
  secondsPerRepetition: 4
  isPerSide: false
  doses: [{sets: 2, amount: 8}, {sets: 2, amount: 12}, {sets: 3, amount: 15}]
  easierId: null
  harderId: band-biceps-curl

- id: band-biceps-curl
  title: Arm curl with a band
  introduction: Light resistance for the muscles that carry your bags.
  category: strength
  symptoms: [lymphoedema, osteoporosis]
  level: 2
  minutes: 2
  position: standing
  focus: upper arms
  equipment: [band]
  traits: [arm_load, unsupported_balance]
  steps:
    - Stand on the middle of the band and hold an end in each hand.
    - Keep your elbows by your sides, palms forwards.
    - Curl your hands up towards your shoulders.
    - Lower them slowly against the pull.
  breathing: Breathe out as you curl, and in as you lower.
  commonMistake: Bending the wrists. Keep them in line with your forearms.
  safetyNote: Do not wind the band around your hands. Wear your compression sleeve if you have been given one.
  doseUnit: repetitions
  secondsPerRepetition: 5
  isPerSide: false
  doses: [{sets: 1, amount: 8}, {sets: 2, amount: 10}, {sets: 3, amount: 12}]
  easierId: elbow-bend
  harderId: hammer-curl

- id: hammer-curl
  title: Hammer curl with weights
  introduction: Strengthens your arms and your grip, one side after the other.
  category: strength
  symptoms: [osteoporosis]
  level: 2
  minutes: 2
  position: standing
  focus: upper arms, forearms
  equipment: [weights]
  traits: [arm_load, free_weights]
  steps:
    - Stand with a light weight in each hand, palms facing your thighs.
    - Bend one elbow and lift the weight, thumb on top.
    - Lower it slowly.
    - Do the same with the other arm. Left and right count as one.
  breathing: Breathe out with each lift, and in as you lower.
  commonMistake: Swaying to get the weight up. Choose one that lets you stand still.
  safetyNote: Start with about half a kilo. Stop and tell your care team if an arm feels heavy, tight or swollen.
  doseUnit: repetitions
  secondsPerRepetition: 6
  isPerSide: false
  doses: [{sets: 1, amount: 6}, {sets: 2, amount: 8}, {sets: 3, amount: 12}]
  easierId: band-biceps-curl
  harderId: null

- id: shoulder-blade-squeeze
  title: Shoulder blade squeeze
  introduction: A small movement that helps you sit tall when you have been guarding your chest.
  category: strength
  symptoms: [fatigue, stiff_shoulder, osteoporosis]
  level: 1
  minutes: 2
  position: seated
  focus: upper back
  equipment: [chair]
  traits: []
  steps:
    - Sit away from the backrest, with your elbows bent by your sides.
    - Draw your shoulder blades gently towards each other.
    - Let your elbows move back just a little, and pause.
    - Relax completely.
  breathing: Breathe out as you squeeze, and in as you let go.
  commonMistake: Lifting the shoulders. Keep them low, away from your ears.
  safetyNote: After surgery, keep it so small that you feel no pull across your chest or wound.
  doseUnit: repetitions
  secondsPerRepetition: 6
  isPerSide: false
  doses: [{sets: 2, amount: 5}, {sets: 2, amount: 8}, {sets: 3, amount: 10}]
  easierId: null
  harderId: band-row

- id: band-row
  title: Seated row with a band
  introduction: Strengthens the back muscles that hold you upright.
  category: strength
  symptoms: [osteoporosis, lymphoedema]
  level: 2
  minutes: 2
  position: seated
  focus: upper back, arms
  equipment: [chair, band]
  traits: [arm_load]
  steps:
    - Sit near the front of a chair with your legs forwards and your heels down.
    - Loop the band around both shoes and hold the ends.
    - Pull your elbows back until your hands reach your waist.
    - Let your arms lengthen slowly.
  breathing: Breathe out as you pull, and in as you release.
  commonMistake: Leaning backwards. Keep your body still and move your arms.
  safetyNote: Begin with the lightest band, and check your arm for swelling that evening and the next day.
  doseUnit: repetitions
  secondsPerRepetition: 5
  isPerSide: false
  doses: [{sets: 1, amount: 8}, {sets: 2, amount: 10}, {sets: 3, amount: 12}]
  easierId: shoulder-blade-squeeze
  harderId: band-pull-apart

- id: band-pull-apart
  title: Band pull-apart
  introduction: Works your upper back while it opens the front of your chest.
  category: strength
  symptoms: [osteoporosis, stiff_shoulder]
  level: 2
  minutes: 2
  position: seated
  focus: upper back, shoulders
  equipment: [chair, band]
  traits: [arm_load, chest_stretch]
  steps:
    - Sit tall and hold the band in front of you, just below shoulder height.
    - Keep your arms long and draw your hands apart.
    - Pause with your shoulder blades together.
    - Bring your hands back slowly.
  breathing: Breathe out as you open, and in as you return.
  commonMistake: Pushing the ribs forwards. Hold the band wider to make it lighter.
  safetyNote: Keep the band below your face, and ease off if a scar pulls sharply.
  doseUnit: repetitions
  secondsPerRepetition: 5
  isPerSide: false
  doses: [{sets: 1, amount: 6}, {sets: 2, amount: 10}, {sets: 3, amount: 12}]
  easierId: band-row
  harderId: one-arm-row

- id: one-arm-row
  title: One-arm row
  introduction: Builds pulling strength on each side separately.
  category: strength
  symptoms: [osteoporosis]
  level: 3
  minutes: 7
  position: standing
  focus: back, arms
  equipment: [chair, weights]
  traits: [arm_load, free_weights, arm_weight_bearing, sustained_arm_weight_bearing, core_load, leg_load, arm_above_90]
  steps:
    - Face a chair, step one foot back and put one hand on the seat.
    - Keep your back straight and let the weight hang from your other hand.
    - Pull that elbow up past your ribs.
    - Lower the weight until your arm is long.
  breathing: Breathe out as you pull, and in as you lower.
  commonMistake: Turning the chest to lift higher. Keep both shoulders facing the floor.
  safetyNote: Put the chair against a wall. Your operated side may need a lighter weight than the other.
  doseUnit: repetitions
  secondsPerRepetition: 5
  isPerSide: true
  doses: [{sets: 1, amount: 6}, {sets: 2, amount: 8}, {sets: 3, amount: 10}]
  easierId: band-pull-apart
  harderId: null

- id: palm-press
  title: Palm press
  introduction: A first step back to chest strength, as light as you choose.
  category: strength
  symptoms: []
  level: 1
  minutes: 2
  position: seated
  focus: chest, arms
  equipment: [chair]
  traits: [arm_load]
  steps:
    - Sit tall and bring your palms together in front of your chest.
    - Lift your elbows a little out to the sides.
    - Press your hands gently together for three counts.
    - Release and lower your hands to your lap.
  breathing: Breathe out all the time that you press.
  commonMistake: Pressing as hard as possible. Half your strength is plenty.
  safetyNote: If you have an implant or expander, ask your surgeon before you work your chest muscles.
  doseUnit: repetitions
  secondsPerRepetition: 6
  isPerSide: false
  doses: [{sets: 2, amount: 5}, {sets: 2, amount: 8}, {sets: 3, amount: 10}]
  easierId: null
  harderId: wall-push-up

- id: wall-push-up
  title: Wall push-up
  introduction: A push-up that you can do standing, with only part of your weight.
  category: strength
  symptoms: [osteoporosis]
  level: 1
  minutes: 2
  position: standing
  focus: chest, arms
  equipment: [wall]
  traits: [arm_load, arm_weight_bearing, chest_stretch]
  steps:
    - Stand an arm's length from a wall.
    - Put your palms on it, just below shoulder height.
    - Bend your elbows and bring your chest towards the wall.
    - Push back until your arms are long.
  breathing: Breathe in as you lean in, and out as you push away.
  commonMistake: Hips sagging forwards. Keep one line from head to heels.
  safetyNote: Wait until your care team has cleared you to load your arm. Stand closer to make it lighter.
  doseUnit: repetitions
  secondsPerRepetition: 6
  isPerSide: false
  doses: [{sets: 2, amount: 5}, {sets: 2, amount: 10}, {sets: 3, amount: 12}]
  easierId: palm-press
  harderId: band-chest-press

- id: band-chest-press
  title: Chest press with a band
  introduction: Rebuilds the strength to push a door or a trolley.
  category: strength
  symptoms: [lymphoedema]
  level: 2
  minutes: 2
  position: seated
  focus: chest, arms
  equipment: [chair, band]
  traits: [arm_load]
  steps:
    - Pass the band behind the chair back and sit down, holding both ends.
    - Start with your hands beside your lower ribs.
    - Press forwards until your arms are almost straight, below shoulder height.
    - Bend your elbows slowly to return.
  breathing: Breathe out as you press, and in as you return.
  commonMistake: Shoulders rolling forwards. Keep your back against the chair.
  safetyNote: Keep the band from rubbing treated skin, and move to a firmer one only if your arm has stayed settled.
  doseUnit: repetitions
  secondsPerRepetition: 5
  isPerSide: false
  doses: [{sets: 1, amount: 8}, {sets: 2, amount: 10}, {sets: 3, amount: 12}]
  easierId: wall-push-up
  harderId: kneeling-push-up

- id: kneeling-push-up
  title: Kneeling push-up
  introduction: A demanding press for when the wall has become easy.
  category: strength
  symptoms: [osteoporosis]
  level: 3
  minutes: 3
  position: floor
  focus: chest, arms, trunk
  equipment: [mat]
  traits: [arm_load, arm_weight_bearing, sustained_arm_weight_bearing, core_load, chest_stretch, prone, arm_above_90]
  steps:
    - Kneel with your hands on the mat, a little wider than your shoulders.
    - Move your knees back until your body slopes in one line.
    - Bend your elbows and lower your chest halfway.
    - Push the floor away.
  breathing: Breathe in as you lower, and out as you push.
  commonMistake: Elbows flaring wide. Point them back at an angle.
  safetyNote: After a reconstruction, ask your surgeon first. Stop if your wrists or chest hurt.
  doseUnit: repetitions
  secondsPerRepetition: 5
  isPerSide: false
  doses: [{sets: 1, amount: 4}, {sets: 2, amount: 6}, {sets: 3, amount: 8}]
  easierId: band-chest-press
  harderId: null

- id: forward-arm-lift
  title: Low forward arm lift
  introduction: Keeps your shoulders moving while your arms stay low.
  category: strength
  symptoms: [fatigue, stiff_shoulder, lymphoedema]
  level: 1
  minutes: 2
  position: seated
  focus: shoulders
  equipment: [chair]
  traits: []
  steps:
    - Sit tall with your arms by your sides, thumbs forwards.
    - Lift both arms slowly in front of you.
    - Stop just below shoulder height, or sooner if it pulls.
    - Lower them just as slowly.
  breathing: Breathe in as your arms lift, and out as they lower.
  commonMistake: Going too high. Your elbows stay lower than your shoulders.
  safetyNote: If you have a drain, make sure that the tube is slack before you start.
  doseUnit: repetitions
  secondsPerRepetition: 6
  isPerSide: false
  doses: [{sets: 2, amount: 5}, {sets: 2, amount: 8}, {sets: 3, amount: 10}]
  easierId: null
  harderId: lateral-raise

- id: lateral-raise
  title: Side raise with weights
  introduction: Strengthens your shoulders for reaching and carrying.
  category: strength
  symptoms: [osteoporosis]
  level: 2
  minutes: 2
  position: standing
  focus: shoulders
  equipment: [weights]
  traits: [arm_load, free_weights, chest_stretch]
  steps:
    - Stand with a light weight in each hand, by your sides.
    - Keep your elbows soft and lift your arms out sideways.
    - Stop just below shoulder height.
    - Lower them slowly.
  breathing: Breathe out as you lift, and in as you lower.
  commonMistake: Shrugging the weights up. Keep your neck long.
  safetyNote: Very light weights are enough here. Stop if the top of your shoulder pinches.
  doseUnit: repetitions
  secondsPerRepetition: 6
  isPerSide: false
  doses: [{sets: 1, amount: 6}, {sets: 2, amount: 8}, {sets: 3, amount: 12}]
  easierId: forward-arm-lift
  harderId: overhead-press

- id: overhead-press
  title: Overhead press
  introduction: Builds the strength to put things on a high shelf.
  category: strength
  symptoms: [osteoporosis]
  level: 3
  minutes: 4
  position: standing
  focus: shoulders, arms
  equipment: [weights]
  traits: [arm_above_90, arm_load, free_weights, heavy_load, core_load, chest_stretch]
  steps:
    - Stand with a weight in each hand at shoulder height.
    - Tighten your tummy a little.
    - Press both weights up until your arms are almost straight.
    - Lower them to your shoulders.
  breathing: Breathe out as you press, and in as you lower.
  commonMistake: Leaning backwards. Keep your ribs above your hips.
  safetyNote: Use weights only once both empty hands go overhead easily and without pain.
  doseUnit: repetitions
  secondsPerRepetition: 5
  isPerSide: false
  doses: [{sets: 1, amount: 5}, {sets: 2, amount: 8}, {sets: 3, amount: 10}]
  easierId: lateral-raise
  harderId: null

- id: heel-slide
  title: Heel slide in bed
  introduction: Gets your legs going before you get up, or in place of getting up.
  category: strength
  symptoms: [fatigue, joint_pain, constipation]
  level: 1
  minutes: 3
  position: lying
  focus: hips, knees
  equipment: []
  traits: []
  steps:
    - Lie on your back with your legs straight.
    - Slide one heel towards your bottom, so that the knee bends.
    - Keep the heel on the bed all the way.
    - Slide it back until your leg is long.
  breathing: Breathe in as the knee bends, and out as it straightens.
  commonMistake: The knee falling sideways. Keep it pointing at the ceiling.
  safetyNote: Wear socks if the skin on your heels is sore, and bend only as far as is comfortable.
  doseUnit: repetitions
  secondsPerRepetition: 5
  isPerSide: true
  doses: [{sets: 2, amount: 5}, {sets: 2, amount: 8}, {sets: 2, amount: 12}]
  easierId: null
  harderId: lying-march

- id: lying-march
  title: Lying march
  introduction: A quiet way to find your deep tummy muscles again.
  category: strength
  symptoms: [constipation]
  level: 1
  minutes: 2
  position: lying
  focus: tummy, hips
  equipment: []
  traits: [core_load]
  steps:
    - Lie on your back with your knees bent and your arms by your sides.
    - Tighten your lower tummy gently.
    - Lift one knee until it is above your hip, then lower the foot.
    - Do the same with the other leg. Left and right count as one.
  breathing: Breathe out as each knee lifts, and in as it lowers.
  commonMistake: Hips rocking from side to side. Move slowly enough to keep them still.
  safetyNote: After surgery on your tummy, including a flap reconstruction, wait for your surgeon's go-ahead.
  doseUnit: repetitions
  secondsPerRepetition: 8
  isPerSide: false
  doses: [{sets: 2, amount: 5}, {sets: 2, amount: 8}, {sets: 3, amount: 10}]
  easierId: heel-slide
  harderId: dead-bug

- id: dead-bug
  title: Lying arm and leg reach
  introduction: Strengthens your middle while the floor supports your spine.
  category: strength
  symptoms: [osteoporosis]
  level: 2
  minutes: 3
  position: floor
  focus: tummy, trunk
  equipment: [mat]
  traits: [core_load, arm_above_90, chest_stretch]
  steps:
    - Lie on your back with your arms pointing up and your bent knees above your hips.
    - Reach one arm back and the opposite leg forwards.
    - Stop before either touches the floor.
    - Bring both back to the start.
  breathing: Breathe out as you reach, and in as you return.
  commonMistake: The lower back lifting off the mat. Keep the leg higher.
  safetyNote: Make the reach smaller if your tummy bulges or your armpit pulls.
  doseUnit: repetitions
  secondsPerRepetition: 6
  isPerSide: true
  doses: [{sets: 1, amount: 5}, {sets: 2, amount: 6}, {sets: 3, amount: 8}]
  easierId: lying-march
  harderId: bird-dog

- id: bird-dog
  title: Bird dog
  introduction: Trains the long muscles that support your spine.
  category: strength
  symptoms: [osteoporosis]
  level: 2
  minutes: 3
  position: floor
  focus: back, buttocks, trunk
  equipment: [mat]
  traits: [arm_above_90, arm_load, arm_weight_bearing, sustained_arm_weight_bearing, core_load, leg_load, chest_stretch]
  steps:
    - Kneel on all fours, with hands under shoulders and knees under hips.
    - Reach one arm forwards and the opposite leg back.
    - Pause with both in line with your body.
    - Lower them to the mat.
  breathing: Breathe out as you reach, and in as you lower.
  commonMistake: Lifting the leg so high that the hips tip. Keep your back level.
  safetyNote: Come off your hands between sets, and stop if an arm feels heavy or tight.
  doseUnit: repetitions
  secondsPerRepetition: 6
  isPerSide: true
  doses: [{sets: 1, amount: 4}, {sets: 2, amount: 6}, {sets: 3, amount: 8}]
  easierId: dead-bug
  harderId: forearm-plank

- id: forearm-plank
  title: Forearm plank
  introduction: A whole-body hold for a strong middle.
  category: strength
  symptoms: []
  level: 3
  minutes: 3
  position: floor
  focus: trunk, shoulders
  equipment: [mat]
  traits: [arm_load, arm_weight_bearing, sustained_arm_weight_bearing, core_load, leg_load, prone, arm_above_90]
  steps:
    - Rest on your forearms and knees, with your elbows under your shoulders.
    - Tuck your toes under and lift your knees.
    - Hold one line from your head to your heels.
    - Lower your knees to finish.
  breathing: Breathe steadily all the way through.
  commonMistake: Hips sinking. Put your knees down as soon as they do.
  safetyNote: Leave this out if you have a hernia, arm swelling or shoulder pain.
  doseUnit: seconds
  secondsPerRepetition: null
  isPerSide: false
  doses: [{sets: 2, amount: 10}, {sets: 3, amount: 15}, {sets: 3, amount: 30}]
  easierId: bird-dog
  harderId: null
