- id: hair-loss
  sideEffect: Hair loss
  therapyTags: [chemotherapy, antihormonal]
  linkedSideEffects: [low_mood]
  explanation: With many kinds of chemotherapy, hair starts to fall after two or three weeks, and brows and lashes may follow. It usually grows back. Hormone therapy can thin it more slowly. It is natural to feel this deeply.
  selfHelp:
    - Wash with a mild shampoo and pat dry.
    - Use a soft brush or a wide-toothed comb.
    - Cover your head in the sun and the cold.
  homeRemedies:
    - Smooth an unperfumed moisturiser over a tender scalp.
    - Sleep on a satin pillowcase.
    - Wear a soft cotton cap at night to catch loose hair.
  behaviour:
    - Leave dyes, straighteners and hot dryers aside for now.
    - If you would like a wig or scarves, choose them before your hair falls.
    - Ask your team whether scalp cooling is an option for you.
  callTeamIf:
    - Your scalp has spots, sores or broken skin.
    - There is no regrowth some months after chemotherapy.
    - Hair loss is stopping you from seeing people.
  followUp:
    question: How is your scalp?
    answers:
      - label: Fine, or a little tender
        redFlagTopicId: null
      - label: Hot, red or oozing
        redFlagTopicId: infection-signs
  keywords:
    - hair + fall/fell/fallen/loss/lose/losing/loosing/lost/thin/thinner/shed/clump/chunk/=handful/=handfuls/grow/regrow/pillow/gone/out/patchy/plughole
    - bald/alopecia/wig/headscarf/regrowth
    - bald patch/spot
    - eyebrow/eyelash/=brows/=lashes
    - no hair ! loss
    - cold cap
    - scalp + $pain/cooling/tingle/see
    - shave head
    - hair/scalp ?
    - =shedding/moulting/molting
    - thin/thinning on top
    - parting + wider/wide
    - turban/headwear/stubble/ponytail
    - hair + curly/wispy/wavy/frizzy/brush/drain/shower/back/coming/transplant/transplantation/extensions/topper
    - chemo curls
    - clumps/=handful/=handfuls/tufts/=strands/=chunks + pillow/brush/shower/plughole/drain/comb/falling
    - clumps/=handful/=handfuls/tufts/=strands/=chunks + come/came/fell/pull/drop ... out
    - scalp/head + showing/patchy/shiny/fuzz/bare
    - scarf/scarves/hat/beanie/bandana + head/cover/wear
    - =buzz/=buzzed/clippers/shave + hair/head/off ! $steroid
    - hairline/hairless/baldness/balding
    - locks/curls + losing/lost/gone
    - plughole
    - brush/hairbrush/comb/hoover/plug + full/clogged/covered ! teeth
    - clumps/tufts/=strands/comb/hairbrush/=parting/fringe/headscarves ?
    - receding ! nail/fingernail/gum
    - fuzz + head/scalp
    - =thin/=thinning + crown/top/patch/temples
    - =thinning/=crown ! tooth/dentist/bone ?
    - it ... grow/grows/grew back ! $afraid/cancer/tumour/tumor/nail/lump
    - hair + growth/breakage/breaking/brittle/sparse/finer/texture/straw/thinned ! facial/chin
    - rogaine/=regaine/minoxidil/nioxin/toppik/dignicap/paxman/hairpiece/microblading
    - peach fuzz
    - cold capping
    - penguin cap/caps
    - widening/wider =part
    - =part is/getting wider/widening
    - big/massive/major/heavy =shed
    - =i =shed ! $weight_unit/weight/=tears/tear
    - shave it ?
    - new growth + color/colour/dye
    - temple/temples/crown + falling/bare/sparse
    - dry hair ! blow
    - hair loss/thinning/shedding/falling + severe/massive/extreme/drastically/significant/bad/terrible/major/noticeable/lot/cause/stop/prevent
    - hairloss/hairfall/effluvium
    - come/came/fall/fell out + fistful/fistfuls
  sources:
    - 'National Cancer Institute: Hair loss (alopecia) and cancer treatment. https://www.cancer.gov/node/903737/syndication'
    - 'Cancer Research UK: Side effects of tamoxifen. https://www.cancerresearchuk.org/about-cancer/cancer-in-general/treatment/cancer-drugs/drugs/tamoxifen/side-effects'

- id: nail-changes
  sideEffect: Nail changes
  therapyTags: [chemotherapy, targeted]
  explanation: Nails may become ridged, dark or brittle, and sometimes lift. The changes grow out slowly, over about six months for fingers and longer for toes.
  selfHelp:
    - Keep nails short, and file them instead of cutting.
    - Wear gloves for washing up and gardening.
    - Leave a loose nail in place and cover it lightly.
  homeRemedies:
    - Rub a little olive oil into nails and cuticles.
    - Put on hand cream after every wash.
    - Wear cotton gloves over moisturiser at night.
  behaviour:
    - Avoid gel and false nails.
    - Choose shoes with room for your toes.
    - Leave cuticles alone, and try not to pick or bite.
  callTeamIf:
    - The skin around a nail is red, hot or swollen.
    - A nail is lifting or painful.
    - There is fluid or a smell from under a nail.
  followUp:
    question: How does the skin around your nails look?
    answers:
      - label: As usual
        redFlagTopicId: null
      - label: Red, swollen or oozing
        redFlagTopicId: infection-signs
  keywords:
    - nail/fingernail/toenail/cuticle ! salon/hammer/biting
    - nail/fingernail/toenail + brittle/ridge/lifting/black/dark/split/falling/$pain/yellow/breaking/peeling/lines/loose/off
    - finger/toe nail + $pain/peeling
    - lost/losing ... nail/toenail/fingernail
    - nail bed
    - nail/fingernail/toenail/thumbnail + crumbling/flaking/grooves/discoloured/brown/purple/soft/weak/bendy/snapping/away/stripes/dents/cracking
    - thumbnail
    - nailbed/nailbeds
    - onycholysis/paronychia/onychomadesis/melanonychia
    - beau/beaus lines
    - nail/fingernail/toenail + bruise/protect/icing/thin/tear/break/broke/receding/band/streak/fungus/discolored/ridged
    - nail/fingernail/toenail/cuticle + =spots/green/white/blue/thick/weird/issue/problem/change ! salon/biting
  sources:
    - 'MD Anderson Cancer Center: Skin and nail changes. https://mdanderson.org/patients-family/diagnosis-treatment/emotional-physical-effects/skin-nail-changes.html'

- id: hand-foot-syndrome
  sideEffect: Sore, red palms and soles
  therapyTags: [chemotherapy, targeted]
  linkedSideEffects: [polyneuropathy]
  explanation: Some chemotherapy makes the palms and soles red or darker, tight and sore. This is called hand-foot syndrome. Tell your team at the first signs, because acting early keeps it milder.
  selfHelp:
    - Pat on a thick, unperfumed moisturiser several times a day.
    - Wear soft socks and cushioned, roomy shoes.
    - Wash in lukewarm water.
  homeRemedies:
    - Rest your hands or feet in cool water for a few minutes.
    - Put your feet up on a cushion when you sit.
    - Wear cotton socks over moisturiser in bed.
  behaviour:
    - Avoid long walks and gripping tools while the skin is sore.
    - Keep away from hot baths, saunas and strong sun.
    - Check your palms and soles each evening.
  callTeamIf:
    - You notice redness or soreness for the first time.
    - The skin peels, cracks or blisters.
    - It hurts to walk or hold things.
  followUp:
    question: How is the skin today?
    answers:
      - label: Dry or a little red
        redFlagTopicId: null
      - label: Blistered, or too sore to use
        redFlagTopicId: blistering-rash
      - label: Cracked and oozing
        redFlagTopicId: infection-signs
  keywords:
    - hand foot
    - hand and foot syndrome
    - palmar/plantar/palmoplantar/erythrodysesthesia ! fasciitis/fascitis/fascia/wart
    - palm/sole + $pain/burning/$swollen/$hot/dry/fire
    - =palms + =soles ! $numb
    - $hands_or_feet + $pain/burning/thickened skin
    - $hands_or_feet + $red/peeling/cracked/cracking/raw/splitting/shiny
    - $hands_or_feet + $red/peeling/cracked/raw + $pain/burning
    - hands and feet + $red/peeling/cracked/raw
    - $hands_or_feet + $pain/burning & capecitabine/xeloda
    - walking on ... coals/fire
    - fingerprints
    - $hands_or_feet + sunburnt/sunburn/scalded/flaking
    - palm/sole/heel + tight/glowing/shedding/fissures/tender/calluses
    - skin + $hands_or_feet + off/away/peel/split
    - $hands_or_feet + fissures/shedding
    - =soles/=palms + $pain + walk/patches/thick
    - cream/moisturiser + hands and feet
    - =hfs !! $flush/sweat/night/every
    - =ppe + $hands_or_feet
    - =hand =foot + syndrome/$pain/worse/reaction/problem/help
    - =hand and =foot ! $pain/$numb/neuropathy/cramp/$stiff
    - $hands_or_feet + capecitabine/xeloda/doxil/caelyx ! $numb
    - $hands_or_feet + skin/dry/cracked/$red/peeling/tight & capecitabine/xeloda/doxil/caelyx
    - =palms/=soles + dark/darker/darkened/brown/leathery/sting/flare/pink/rosy/irritated/=spots
    - $hands_or_feet + pink/rosy/calluses/shiny + $pain/$red/tight
    - bottom/bottoms of feet + $red/dark/dry/peeling/cracked/irritate/raw
    - finger prints
    - udder/udderly/urea cream/smooth/balm
  sources:
    - 'Cancer Support Community: Skin and nail changes. https://www.cancersupportcommunity.org/article/skin-nail-changes'
    - 'MD Anderson Cancer Center: Skin and nail changes. https://mdanderson.org/patients-family/diagnosis-treatment/emotional-physical-effects/skin-nail-changes.html'

- id: rash
  sideEffect: Rash
  therapyTags: [targeted, chemotherapy]
  explanation: Many treatments can cause a mild rash or spots that look like acne. Your team will want to hear about any new rash, and straight away if you have had immunotherapy.
  selfHelp:
    - Wash with lukewarm water and a soap-free cleanser.
    - Moisturise twice a day with something unperfumed.
    - Leave acne products and scrubs alone.
  homeRemedies:
    - Lay a cool, damp cloth on the area.
    - Wear loose, soft cotton.
    - Wash clothes in a fragrance-free detergent.
  behaviour:
    - Photograph the rash each day to show your team.
    - Cover up in the sun.
    - Hold off on new cosmetics until it clears.
  callTeamIf:
    - The rash is new, or you have had immunotherapy.
    - It spreads, hurts or blisters.
    - You also have a temperature or a sore mouth.
  followUp:
    question: What is the rash like?
    answers:
      - label: Mild, in a small area
        redFlagTopicId: null
      - label: Spreading fast, blistering or peeling
        redFlagTopicId: blistering-rash
      - label: Tiny dots that do not fade when pressed
        redFlagTopicId: bleeding
      - label: It comes with swollen lips or wheezing
        redFlagTopicId: severe-allergy
  keywords:
    - $rash
    - $rash + $itchy/$red/face/skin
    - breaking/broken/broke out ! sweat ! out =of
    - breakout/eczema
    - skin + bumpy/erupted/flared/$red
    - zits/pustules/whiteheads
    - skin/face/$arm/$chest + pimply/bumps/dots/speckled/splotches/splotchy + pink/small/little/few/raised
    - like a teenager + skin/face
    - come/came out in ... $rash
    - dermatitis/folliculitis/rosacea/psoriasis ! $radiotherapy
    - skin + =irritation/=irritated/eruption/lesion/blemish ! $radiotherapy
    - prickly heat
    - raised/pink/red/reddish + =marks/patch/dots ! $radiotherapy/scar
    - red/reddish/pink/raised ... =spot/=mark/=areas/=bump ?
    - $rash + dry/small/little/patch
    - $rash + $body_part/torso/trunk/body
    - $rash + faint/mild/raised/new/recurring/reoccurring/weird
    - welts/papules/blackheads/ringworm/keratosis/acneiform/maculopapular ?
    - poison ivy/oak
    - patch/patches + skin + reddish/circular/round/scaly/discolored/discoloured
    - on my skin ?
    - pizza face
    - face + like ... pizza
    - like ... bug/mosquito/flea/insect =bites ?
    - rash/acne + develop/cause/gave/give/appear/bad/terrible/awful/horrible/cystic/cream/soothe ! $radiotherapy
    - =eruption/=eruptions + face/skin/$body_part
  sources:
    - 'MD Anderson Cancer Center: Skin and nail changes. https://mdanderson.org/patients-family/diagnosis-treatment/emotional-physical-effects/skin-nail-changes.html'
    - 'Cancer Support Community: Skin and nail changes. https://www.cancersupportcommunity.org/article/skin-nail-changes'

- id: itching
  sideEffect: Dry, itchy skin
  therapyTags: [targeted, chemotherapy, antihormonal]
  linkedSideEffects: [sleep_disorders]
  explanation: Treatment and lower hormone levels can both dry the skin, and dry skin itches. It is often worst in the evening or when you are warm.
  selfHelp:
    - Moisturise while your skin is still damp from washing.
    - Keep showers short and lukewarm.
    - Press or pat an itch instead of scratching.
  homeRemedies:
    - Keep your moisturiser in the fridge.
    - Soak in a lukewarm bath with a handful of oats tied in a cloth.
    - Hold a cool, damp flannel on the worst patch.
  behaviour:
    - Keep your nails short and smooth.
    - Choose cotton over wool next to your skin.
    - Keep your bedroom cool.
  callTeamIf:
    - Itching keeps you awake or covers your whole body.
    - Scratched skin looks infected.
    - Your skin or eyes look yellow.
  followUp:
    question: Have you noticed anything else?
    answers:
      - label: No, just itching or dryness
        redFlagTopicId: null
      - label: Yellow skin or eyes
        redFlagTopicId: jaundice
      - label: Swollen lips, tongue or throat
        redFlagTopicId: severe-allergy
  keywords:
    - $itchy
    - $itchy + skin/everywhere/over/night
    - skin + dry/drier/dryer/dried/dryness/flaky/flaking/scaly/rough/crawling/papery/crepey/sensitive/dull
    - pruritus
    - skin ?
    - crawling/ants + skin
    - skin + lizard/crocodile/sandpaper/parchment/cracking
    - skin + tight/parched/ashy/thirsty/dehydrated/snake/flakes/chapped/peely ! $radiotherapy/$hands_or_feet
    - scratch/claw + $oneself/skin/$leg/$unstoppable
    - $leg/$arm/elbow/knee/=back/face/forehead + scaly/flaky/flaking/dry/sandpaper/peely/parched ! blow
    - skin + irritated + dry
    - $itchy + $leg/$arm/=back/neck/scalp/face/body/$belly ! $rash/$radiotherapy
    - $itchy + severe/severely/terrible/intense/constant/unbearable/extreme/chronic/badly/crazy/mad !! $rash/$radiotherapy/$vagina/$eye/$wound/scar
    - chapped + =hands/knuckles/face ! split/cracked
    - =hands/feet/heels + dry ?
    - xerosis/pruritis/crepey
    - lotion/=moisturizer/=moisturiser/emollient ?
    - skin + thin/thinner/aged/wrinkled/wrinkles ?
    - skin care ?
  sources:
    - 'MD Anderson Cancer Center: Skin and nail changes. https://mdanderson.org/patients-family/diagnosis-treatment/emotional-physical-effects/skin-nail-changes.html'

- id: radiotherapy-skin
  sideEffect: Skin reaction to radiotherapy
  therapyTags: [radiotherapy]
  explanation: Skin in the treated area may turn pink or darker and feel dry, itchy or tender. It often peaks a week or two after your last session, then heals over about a month.
  selfHelp:
    - Wash gently with warm water and pat dry.
    - Smooth on the moisturiser your radiographers have agreed, but not on broken skin.
    - Wear a soft bra without wires, or go without.
  homeRemedies:
    - Let cool air reach the skin when you are at home.
    - Put a soft cotton layer between your skin and any straps.
    - Rest your arm on a pillow so skin does not rub on skin.
  behaviour:
    - Keep ice packs and hot water bottles off the area.
    - Cover it in the sun.
    - Ask before you swim, and avoid sticky tape and wet shaving there.
  callTeamIf:
    - The skin blisters, peels or turns moist.
    - Soreness stops you sleeping.
    - Redness spreads beyond the treated area.
  followUp:
    question: How does the skin look?
    answers:
      - label: Pink, darker or dry
        redFlagTopicId: null
      - label: Blistered or broken
        redFlagTopicId: blistering-rash
      - label: Hot and oozing, or the redness is spreading
        redFlagTopicId: wound-or-line-infection
  keywords:
    - skin/$breast/$chest/$armpit + $red/burn/burnt/$itchy/peeling/pink/dark/darker/raw/$rash/dry/sunburn/sunburnt & $radiotherapy
    - skin + $pain & $radiotherapy
    - skin & $radiotherapy
    - $radiotherapy + burn/burnt/sunburn/sunburnt/dermatitis/$red/$rash/peeling/$itchy/raw/pink
    - $radiotherapy + cream/moisturiser/moisturizer/tan/tanned/$pain ! energy/lasting/muscle/$joint
    - $radiotherapy + skin/area/patch + darker/darkened/brown/toasted/cooked/scorched/lobster/crispy/tender/warm
    - lobster/scorched/toasted/crispy + $radiotherapy
    - $radiotherapy + darker/darkening/flaky/flaking/tanned
    - $irradiated_area + skin/sun/wash/deodorant/dark/freckly/$pain/soap/lotion/swim ! throat/swallow/gullet/table/mammogram
    - $breast/$chest/collarbone + sunburn/sunburnt/tan
    - skin/nipple + $pain + $irradiated_area
    - treated skin
    - $irradiated_area + $itchy/$red/brown/black/rub/chafe/irritate/clothes/fabric/pink/peel/sting/scratch/fried ! throat/swallow/gullet/esophagus
    - treated breast/boob + darker/dark/tan/pink/$red/$itchy/peel
    - burn/burns/aloe/aquaphor/calendula/miaderm/mepitel/cornstarch & $radiotherapy
    - skin + burn/pink/$red/$itchy/darker/fried & proton/protons/=boost/=boosts/=sessions/=session/bolus
    - armpit/collarbone/$breast + peel/$itchy/darker/pink + =boost/=boosts
    - bolus + skin
    - $breast/$chest/$armpit + toasted/fried/crispy/cooked/scorched ! chicken/turkey
    - burning/burnt/fried skin ?
    - radiodermatitis/desquamation
    - where ... treated + dark/darker/freckles/pink/$itchy/peel
    - corn starch + $breast/$armpit/$radiotherapy
    - skin + burnt/=burned/=burn + $breast/$armpit/$chest
  sources:
    - 'Breast Cancer Now: Side effects of radiotherapy. https://breastcancernow.org/information-support/facing-breast-cancer/going-through-breast-cancer-treatment/side-effects/side-effects-radiotherapy'
    - 'Guy’s and St Thomas’ NHS Foundation Trust: Radiotherapy for breast cancer, side effects. https://guysandstthomas.nhs.uk/health-information/radiotherapy-breast-cancer/side-effects'
