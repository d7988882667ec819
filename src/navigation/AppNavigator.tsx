import {
  createBottomTabNavigator,
  type BottomTabNavigationOptions,
} from '@react-navigation/bottom-tabs';
import {DefaultTheme, NavigationContainer} from '@react-navigation/native';
import {createNativeStackNavigator} from '@react-navigation/native-stack';
import {useState, type ReactElement} from 'react';
import {Platform} from 'react-native';
import {useStore} from 'zustand';
import {Button} from '../components/base/Button';
import {Icon, type IconName} from '../components/base/Icon';
import {colours, fonts} from '../components/theme';
import {EditorScreen} from '../screens/calculate/editor/EditorScreen';
import {HomeScreen} from '../screens/calculate/HomeScreen';
import {PositionsScreen} from '../screens/calculate/PositionsScreen';
import {ResultScreen} from '../screens/calculate/ResultScreen';
import {AddInstrumentScreen} from '../screens/instruments/AddInstrumentScreen';
import {DashboardScreen} from '../screens/instruments/DashboardScreen';
import {InstrumentReportsScreen} from '../screens/instruments/InstrumentReportsScreen';
import {InstrumentsScreen} from '../screens/instruments/InstrumentsScreen';
import {SendPlanScreen} from '../screens/instruments/SendPlanScreen';
import {DuctScreen, NozzleScreen, PitotScreen} from '../screens/libraries/FormScreens';
import {LibrariesScreen} from '../screens/libraries/LibrariesScreen';
import {ReportScreen} from '../screens/reports/ReportScreen';
import {ReportsScreen} from '../screens/reports/ReportsScreen';
import {RunScreen} from '../screens/runs/RunScreen';
import {RunPointScreen} from '../screens/runs/entry/RunPointScreen';
import {RunTableScreen} from '../screens/runs/entry/RunTableScreen';
import {HelpScreen} from '../screens/settings/HelpScreen';
import {ImportDialog} from '../screens/settings/ImportDialog';
import {SettingsScreen} from '../screens/settings/SettingsScreen';
import {useServices} from '../screens/shared/services';
import {hasEditor, stateResuming} from './openEditor';
import type {Routes} from './routes';
import {TabButton} from './TabButton';

const Stack = createNativeStackNavigator<Routes>();
const Tab = createBottomTabNavigator();

// iOS picks a family's face by the weight. Elsewhere a weight would embolden the face once more.
const strong = {
  fontFamily: fonts.strong,
  fontWeight: Platform.OS === 'ios' ? '600' : 'normal',
} as const;
const THEME = {
  dark: false,
  colors: {
    ...DefaultTheme.colors,
    primary: colours.accent,
    background: colours.page,
    text: colours.text,
    border: colours.rule,
  },
  fonts: {
    regular: {fontFamily: fonts.regular, fontWeight: 'normal'} as const,
    medium: strong,
    bold: strong,
    heavy: strong,
  },
};

const tab = (icon: IconName): BottomTabNavigationOptions => ({
  // Four labels fit a small phone only at this size.
  tabBarLabelStyle: {fontSize: 12, lineHeight: 14},
  tabBarAllowFontScaling: false,
  tabBarInactiveTintColor: colours.muted,
  tabBarButton: props => <TabButton {...props} />,
  tabBarIcon: ({focused}) => <Icon name={icon} colour={focused ? colours.accent : colours.muted} />,
});

function Tabs(): ReactElement {
  const tabBarBadge = useStore(useServices().fleet.hasFailedCommand) ? '!' : undefined;
  return (
    <Tab.Navigator>
      <Tab.Screen
        name="Calculate"
        component={HomeScreen}
        options={({navigation}) => ({
          ...tab('calculate'),
          headerRight: () => (
            <Button
              kind="quiet"
              icon="settings"
              iconOnly
              label="Settings"
              onPress={() => navigation.navigate('Settings')}
            />
          ),
        })}
      />
      <Tab.Screen name="Libraries" component={LibrariesScreen} options={tab('libraries')} />
      <Tab.Screen
        name="Instruments"
        component={InstrumentsScreen}
        options={{...tab('instruments'), tabBarBadge}}
      />
      <Tab.Screen name="Reports" component={ReportsScreen} options={tab('reports')} />
    </Tab.Navigator>
  );
}

export function AppNavigator(): ReactElement {
  const {editorKeeper} = useServices();
  const [initialState] = useState(() => editorKeeper.open && stateResuming(editorKeeper.open));
  return (
    <NavigationContainer
      theme={THEME}
      initialState={initialState}
      onStateChange={state => state && !hasEditor(state) && editorKeeper.forget()}
    >
      <Stack.Navigator
        screenOptions={({navigation}) => ({
          headerLeft: () => (
            <Button
              kind="quiet"
              icon="back"
              iconOnly
              label="Back"
              onPress={() => navigation.goBack()}
            />
          ),
        })}
      >
        <Stack.Screen name="Tabs" component={Tabs} options={{headerShown: false}} />
        <Stack.Screen name="Editor" component={EditorScreen} options={{title: 'Calculation'}} />
        <Stack.Screen name="Result" component={ResultScreen} />
        <Stack.Screen
          name="Positions"
          component={PositionsScreen}
          options={{title: 'Probe positions'}}
        />
        <Stack.Screen name="RunPoint" component={RunPointScreen} options={{title: 'Run'}} />
        <Stack.Screen name="RunTable" component={RunTableScreen} options={{title: 'Run'}} />
        <Stack.Screen name="Settings" component={SettingsScreen} />
        <Stack.Screen name="Help" component={HelpScreen} />
        <Stack.Screen name="Duct" component={DuctScreen} />
        <Stack.Screen name="Pitot" component={PitotScreen} />
        <Stack.Screen name="Nozzle" component={NozzleScreen} />
        <Stack.Screen
          name="AddInstrument"
          component={AddInstrumentScreen}
          options={{title: 'Add instrument'}}
        />
        <Stack.Screen
          name="Dashboard"
          component={DashboardScreen}
          options={{title: 'Instrument'}}
        />
        <Stack.Screen name="SendPlan" component={SendPlanScreen} options={{title: 'Pick a plan'}} />
        <Stack.Screen
          name="InstrumentReports"
          component={InstrumentReportsScreen}
          options={{title: 'Stored reports'}}
        />
        <Stack.Screen name="Report" component={ReportScreen} />
        <Stack.Screen name="Run" component={RunScreen} />
      </Stack.Navigator>
      <ImportDialog />
    </NavigationContainer>
  );
}
