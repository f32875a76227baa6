import { QueryClientProvider } from '@tanstack/react-query';
import { useState } from 'react';
import { I18nextProvider } from 'react-i18next';
import { StatusBar, StyleSheet, useColorScheme } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { PaperProvider } from 'react-native-paper';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { ErrorBoundary } from './components/ErrorBoundary';
import { ToastHost } from './components/ToastHost';
import { createQueryClient } from './config/queryClient';
import { PremiumProvider } from './context/PremiumContext';
import { ServicesContext } from './context/ServicesContext';
import { SheetSlotProvider } from './context/SheetSlotContext';
import { ToastProvider } from './context/ToastContext';
import { TodayProvider } from './context/TodayContext';
import { i18n } from './locales/i18n';
import { RootNavigator } from './navigation/RootNavigator';
import { StartupGate } from './screens/startup/StartupGate';
import { darkTheme, lightTheme } from './theme/theme';

const DataProviders = ({ services, children }) => {
    const [queryClient] = useState(createQueryClient);
    return (
        <ServicesContext value={services}>
            <QueryClientProvider client={queryClient}>
                <I18nextProvider i18n={i18n}>
                    <TodayProvider>{children}</TodayProvider>
                </I18nextProvider>
            </QueryClientProvider>
        </ServicesContext>
    );
};

const InterfaceProviders = ({ theme, children }) => (
    // The background covers Android's launch logo, which would otherwise show during screen transitions.
    <GestureHandlerRootView style={[styles.root, { backgroundColor: theme.navigation.colors.background }]}>
        <SafeAreaProvider>
            <PaperProvider theme={theme.paper}>
                <StatusBar barStyle={theme.paper.dark ? 'light-content' : 'dark-content'} />
                <ToastProvider>
                    <SheetSlotProvider>{children}</SheetSlotProvider>
                    <ToastHost />
                </ToastProvider>
            </PaperProvider>
        </SafeAreaProvider>
    </GestureHandlerRootView>
);

export const App = ({ services }) => {
    const theme = useColorScheme() === 'dark' ? darkTheme : lightTheme;
    return (
        <DataProviders services={services}>
            <InterfaceProviders theme={theme}>
                <ErrorBoundary>
                    <StartupGate>
                        <PremiumProvider>
                            <RootNavigator theme={theme.navigation} />
                        </PremiumProvider>
                    </StartupGate>
                </ErrorBoundary>
            </InterfaceProviders>
        </DataProviders>
    );
};

const styles = StyleSheet.create({ root: { flex: 1 } });
