import AutoAnswerRulesScreen from '@screens/call/AutoAnswerRulesScreen';

export const callRoutes = { AutoAnswerRules: AutoAnswerRulesScreen };
