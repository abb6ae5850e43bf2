# The classifier opens this topic by its id. See docs/chatbot.md.
- id: possible-warning-sign
  sideEffect: Something else that feels serious
  redFlag: true
  urgency: urgent
  showsCrisisLine: true
  explanation: I cannot be sure from a message, but this could be something that needs checking straight away. Your team would always rather hear from you.
  behaviour:
    - Call the emergency services for chest pain, trouble breathing, heavy bleeding, confusion, a fit, a collapse, a swollen tongue or throat, sudden weakness or slurred speech, or after too much medicine.
    - If you are thinking of harming yourself, tell someone now and ask them to stay with you.
    - Tell your team what has changed, when it started and when you last had treatment.
  keywords:
    - something =seriously/=badly/=terribly wrong ! doing/did/done
    - =poisoning ! feel/like/chemo/body/myself/me
    - =poisoned + been/by/think/accidentally ! feel/like/chemo
    - swallowed/drank/drunk/ingested/ingestion/=ate/gulp/sipped/consumed/chewed/inhaled + $poison
    - carbon monoxide
    - smoke inhalation
    - chlorine/toxic gas/fumes
    - hypercalcemia/hypercalcaemia/hyponatremia/hyponatraemia
    - adrenal crisis
    - serotonin/lysis syndrome
    - glue/superglue + $eye ! lash/eyelash/=glued
    - $poison in mouth
    - need/needs urgent/emergency/immediate help/care/attention/advice
    - need/needs ... someone/doctor/nurse/help urgently
    - symptoms/condition + worsened/deteriorated/deteriorating ! menopause/menopausal/if
    - sicker/iller + each/every/by day/hour/minute
    - more $unwell + each/every/by day/hour/minute
    - car/auto/bike/motorcycle/road/traffic accident/crash/wreck + $pain/$swollen/injured ! like
    - second/third/nd/rd degree ... burn
    - blood/my/her/his sugar ... $low_glucose ! $number day/week/month/year/hour/time/gram/g ! type/cycle/round/day $number
    - blood glucose ... $low_glucose ! $number day/week/month/year/hour/time ! type/cycle/round/day $number
    - glucose/bg ... $low_glucose ! $number day/week/month/year/hour/time ! type/cycle/round/day $number
    - hypoglycaemia/hypoglycemia/hypoglycaemic/hypoglycemic
    - low blood sugar/glucose
    - blood sugar/glucose low/crashed/plummeted ! keep/keeping
    - =take/=drive/=rush me/her/him to $hospital ! for/tomorrow/appointment/chemo/scan/will
  sources:
    - 'NICE: If you become unwell during your anticancer treatment. https://nice.org.uk/guidance/cg151/ifp/chapter/If-you-become-unwell-during-your-anticancer-treatment'
    - 'Patient: Hypoglycaemia (low blood sugar). https://patient.info/health/diabetes-mellitus-leaflet/dealing-with-hypoglycaemia-low-blood-sugar'
