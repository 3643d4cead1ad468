import { AppRegistry } from 'react-native';
import { name } from './app.json';
import { BookBoxApp } from './src/App';

AppRegistry.registerComponent(name, () => BookBoxApp);
AppRegistry.runApplication(name, { rootTag: document.getElementById('root') });
