package app.foldaway.widgets

import android.appwidget.AppWidgetManager
import android.content.ComponentName
import android.content.Context
import android.util.AtomicFile
import java.io.File
import java.io.IOException
import org.json.JSONObject

/** Persists the output of buildAndroidViews, so that the widgets update without starting JavaScript. */
object WidgetStore {
    private val providers = mapOf("todo" to TodoWidget::class.java, "favorites" to FavoritesWidget::class.java)

    @Synchronized
    fun saveViews(context: Context, json: String) {
        val file = getFile(context)
        val stream = file.startWrite()
        try {
            stream.write(json.toByteArray())
            file.finishWrite(stream)
        } catch (error: IOException) {
            file.failWrite(stream)
            throw error
        }
    }

    @Synchronized
    fun updateWidgets(context: Context) {
        val manager = AppWidgetManager.getInstance(context) ?: return
        val savedViews = runCatching { JSONObject(String(getFile(context).readFully())) }.getOrNull()
        val builder = RemoteViewsBuilder(context)
        for ((name, provider) in providers) {
            val node = savedViews?.optJSONObject(name)
            val remoteViews = if (node == null) builder.buildPlaceholder() else builder.buildViews(node)
            manager.updateAppWidget(ComponentName(context, provider), remoteViews)
        }
    }

    // noBackupFilesDir is private to the app and excluded from backups.
    private fun getFile(context: Context) = AtomicFile(File(context.noBackupFilesDir, "widgets.json"))
}
