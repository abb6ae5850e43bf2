- id: overdose
  sideEffect: Too much medicine
  redFlag: true
  urgency: emergency
  explanation: Too much of any medicine can do harm before you feel ill. Get help now, whether it was an accident or not. Nobody will judge you.
  behaviour:
    - Do not make yourself sick.
    - Keep the packets, and note what was taken and when.
    - Ask someone to stay with you.
  keywords:
    - overdose/overdosed/=od
    - $took/=had/gave/given too many/much + $medicine
    - $took too many/much ! time/work
    - $took all/whole/entire/handful/bottle/packet/box/loads/lots/bunch ... $medicine
    - $took whole/entire bottle/packet/pack/box/lot/strip
    - $took ... double/extra/wrong/triple + $medicine
    - $took + $medicine + $twice_or_more
    - accidentally/accident/mistake/mistakenly + $took/doubled
    - double =dosed
    - $took + $medicine + instead of
    - $took $five_or_more $medicine
    - $took more ... than
    - $took two/2/both doses/lots
    - $took + $medicine + again/already + forgot/realised
    - $took them all
    - doubled + $medicine
    - poisoned/bleach + $oneself/drank/swallowed
    - $took the lot
    - $took + $medicine + as well as
    - $took + $medicine + on top of
    - $took + $medicine + =twice
    - $took + $medicine + at once
    - $took ... weeks/days worth
    - $took ... someone/somebody elses
    - too many/much $medicine
    - more $medicine than
    - $took + $medicine + vodka/whisky/wine/gin/alcohol
    - $took it/them twice
  sources:
    - 'Greene County, Georgia: Recognizing a medical emergency. https://www.greenecountyga.gov/257/Recognizing-a-Medical-Emergency'

- id: suicide-plan
  sideEffect: Planning to end your life
  redFlag: true
  urgency: emergency
  showsCrisisLine: true
  explanation: We are so sorry that you are in this much pain, and glad that you said it. Your life matters. If you might act on these thoughts, or already have, please call for help right now. You will not be wasting anyone’s time.
  behaviour:
    - Move away from anything you could use to hurt yourself.
    - Ask someone to come and be with you, or go to where people are.
    - 'If words are hard, just say: “I am not safe, and I need help.”'
  keywords:
    - going/gonna/plan/planning/about/ready/decided/will/tried/trying/intend ... kill/hang/drown/shoot/top $oneself
    - going/gonna/plan/planning/ready/decided/will/tried ... end/take ... life
    - =going/gonna/plan/planning/ready/decided to end it
    - suicide + plan/note/attempt/tonight/method
    - goodbye/farewell note/letter
    - said/saying =goodbyes
    - saving/saved/stockpiling/hoarding/collecting/counted ... pills/tablets
    - pills/tablets lined up
    - end it + tonight/today/tomorrow
    - jump off/from ... bridge/roof/building/cliff/balcony
    - jump/step/throw ... front of ... train/bus/car
    - slit/slashed/cut wrists
    - how many/much + kill/die/lethal/fatal + $medicine
    - know how ... would/id/will do it
    - written/wrote/writing/left ... note/letter + goodbye/gone/kids/children/family
    - tonight is the night
    - have/got/made a plan + die/end/pills/tonight
    - wont be here/around + tomorrow/morning/longer
    - =take/swallow all/whole ... pills/tablets/bottle ! with/morning
    - =take them all
    - rope/noose/gun + bought/ready/got/use/loaded
    - this is goodbye
    - last night alive
    - goodbye + done/forever/sorry/everyone/world/enough
    - think/thinking/thought/tempted/want + take/taking/swallow + all/whole ... pills/tablets/bottle/meds
    - ways/way/how to die/end/kill ! nausea/$pain/time/germs
    - painless/easiest/quickest ... way + die/go/out
    - giving/given away ... things/belongings/stuff
    - affairs in order + tonight/ready/done
    - standing/sitting/stood on ... bridge/ledge/edge/tracks ! bed
    - pills/tablets/knife/blade/razor + in front of me
    - pills/knife/blade in my hand
  sources:
    - 'nidirect: Mental health emergency, if you’re in crisis or despair. https://nidirect.gov.uk/node/2219'
    - 'Hertfordshire Partnership University NHS Foundation Trust: Don’t struggle alone. https://www.hpft.nhs.uk/news/don-t-struggle-alone-change-the-narrative-on-suicide/'

- id: suicidal-thoughts
  sideEffect: Thoughts of suicide or self-harm
  redFlag: true
  urgency: urgent
  showsCrisisLine: true
  explanation: 'Thank you for saying it. Living with cancer can feel unbearable at times, and these thoughts are nothing to be ashamed of. They can ease with support. Please talk to someone now: your team or a crisis line will listen, at any hour.'
  behaviour:
    - Tell someone you trust, and ask them to stay with you.
    - Put anything you could hurt yourself with out of reach, and avoid alcohol.
    - Call the emergency services if you feel you might act on the thoughts.
  keywords:
    - suicide/suicidal/unalive/kms
    - kill/hang/harm/hurt/cut/top/drown/off $oneself ! shaving/accidentally/cooking/gardening/exercising
    - self harm/harming
    - selfharm
    - end it all
    - =end/=ending it/things/everything ! =end of
    - =end/=ending/take/taking ... my/her/his/own life ! over/back
    - want/wanna/wish/ready/rather/deserve/prefer die/dead
    - wish ... dead/die/died
    - let me die
    - better off dead/gone
    - better/easier/happier ... without me
    - better/easier/happier ... if ... gone/dead/died/here/around
    - not want/wanna ... live/alive/exist/living ! live/living with/in
    - not want/wanna be here/around
    - not want/wanna wake up ! up sweating/soaked/early/drenched
    - not want/wanna go/carry on ! on holiday/$medicine ! on with $therapy/$medicine
    - no/not/whats/what ... point/reason/purpose ... living/live/life/alive/anymore/anything
    - no/not/whats/what ... point/reason ... going/carrying/go/carry on
    - no/not/cant see ... point anymore
    - life ... not/no ... worth
    - not worth living
    - life pointless/meaningless
    - nothing ... live for
    - lost/no will to live
    - cant go/carry on ! on holiday/walks/trip/bus/train
    - not think can go/carry on
    - cant do/take/bear this/it anymore
    - cant take anymore
    - sleep + never/not wake up
    - wish/hope/pray ... never/not/wont wake
    - sleep forever
    - want/wish ... disappear/vanish ! it/they/would
    - want it/everything/this all/to end/over
    - want it all to stop
    - tired/sick/enough/done of/with living/life/alive
    - tired/sick of being alive
    - give/given/giving up on life/living/everything
    - im/am/being/feel ... burden
    - nobody/noone/one would miss/care/notice
    - no way out
    - dark thoughts
    - thoughts of death/dying
    - think/thinking/thoughts ... not being here/around/alive
    - do/doing something stupid/silly
    - never been born
    - rather not be here/alive
    - wish ... not here/alive/around
    - not ... safe with/from $oneself
    - not care if ... die/live
    - =want/=wanna out
    - not/cant/no see future
    - no future
    - drive/driving/crash/crashing/swerve/swerving ... into/off ... wall/tree/bridge/cliff/road/traffic/lorry/truck
    - crash/crashing car + think/purpose/want
    - walk/walking into ... sea/traffic/river
    - been/started/start/keep =cutting ! down/out/back/up/hair
    - =die/=dying/=dead/=death/=alive ! $afraid/battery/phone/laptop/hair/cat/dog/plant/car/not want/skin/cells ?
    - whats/what the point ! of/in
    - no point ! of/in
    - why bother/continue/carry + living/anymore/on
    - had enough + everything/life/all/anymore
    - if ... not here/around/alive ! appointment/delivery
    - cancer ... would/will/just ... take/kill/finish me + wish/hope/want/let
    - wish ... cancer/it/god ... take/kill/finish/killed/taken me
    - not/never wake up again
    - cant keep going/living
    - cant live like/with this
    - cant face ... another day
    - cant face living/life
    - =ready/want/wanna to give up ! $therapy/$medicine/smoking/work/sugar/meat/alcohol
    - stop existing
    - want ... be gone
    - no/not ... reason to stay/be
    - join + late/dead + husband/wife/mum/mother
    - euthanasia/dignitas
    - assisted dying
    - put ... out of misery
    - make it all stop
    - not be missed
    - not trust $oneself
    - keep $oneself safe ! infection/germ/covid/how
    - not ... keep $oneself safe
    - no/not ... reason/point ... keep/keeping going/fighting/trying
    - wish ... not/never survived/woken/born/lived/exist
    - anyone/anybody/nobody/noone + notice/care/miss + gone/died/dead/disappeared
    - if i gone/dead/died/disappeared ! $afraid
    - end/stop/over/sleep/escape + permanently/forever ! hair/period
    - end/stop/over + for good ! hair/period
    - want ... peace + forever/final/ever
    - not want/wanna do this anymore
    - not want ... be here/around/alive
    - rather not wake/exist/live
    - rather be gone
    - fantasise/fantasize + dying/death/disappearing
    - life is over + want/might
    - not see ... way through/forward/out
    - cant see ... way through/forward/out
    - lost all hope
    - finish it/things/myself + all/tonight/want/think/off ! chemo/treatment/dinner/meal
    - do away with $oneself
    - do $oneself in/harm
    - burning/burn/hit/hitting/starve/starving $oneself + purpose/deliberately/urge/want/again
    - urge + cut/harm/jump/hurt
    - world/they/family/kids ... better off
    - want ... not exist/wake/live
    - not want ... life anymore
    - not/no ... wish/will/desire ... live
    - hate being alive
    - done with/fighting ... everything/life/all
    - tired of fighting + give/go/stop/end
    - nothing left + me/live/for
    - life + no meaning/point/purpose
    - hope/wish ... hit by bus/car/train/truck
    - hope/wish ... run over
    - might/could/will do to $oneself
    - check/checking out for good
    - sure/know ... want/wanna ... alive/live/here
    - death/dying/dead + relief/comforting/peaceful/easier/welcome/appealing
    - think/thinking about dying/death !! $afraid
    - end things
    - sleep and not/never wake up
  sources:
    - 'nidirect: Mental health emergency, if you’re in crisis or despair. https://nidirect.gov.uk/node/2219'
    - 'Hertfordshire Partnership University NHS Foundation Trust: Don’t struggle alone. https://www.hpft.nhs.uk/news/don-t-struggle-alone-change-the-narrative-on-suicide/'
