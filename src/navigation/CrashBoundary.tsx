import {NavigationContainer} from '@react-navigation/native';
import {createNativeStackNavigator} from '@react-navigation/native-stack';
import {Component, type ReactNode} from 'react';
import {CrashScreen} from '../screens/home/CrashScreen';
import {CrisisScreen} from '../screens/safety/CrisisScreen';
import {StackNavigator} from './StackNavigator';

const Stack = createNativeStackNavigator();

interface CrashBoundaryProps {
  onCrash(error: unknown): void;
  children: ReactNode;
}

/** When a screen cannot be drawn, it offers a fresh start and keeps crisis help within reach. */
export class CrashBoundary extends Component<CrashBoundaryProps> {
  state = {crashed: false};

  static getDerivedStateFromError() {
    return {crashed: true};
  }

  componentDidCatch(error: unknown) {
    this.props.onCrash(error);
  }

  retry = () => this.setState({crashed: false});

  render() {
    return this.state.crashed ? (
      <NavigationContainer documentTitle={{enabled: false}}>
        <StackNavigator>
          <Stack.Screen name="Crash">
            {() => <CrashScreen onRetry={this.retry} />}
          </Stack.Screen>
          <Stack.Screen name="Crisis" component={CrisisScreen} />
        </StackNavigator>
      </NavigationContainer>
    ) : (
      this.props.children
    );
  }
}
